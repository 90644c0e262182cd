import type { Fix, FixQuality } from '@park-guide/core';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  type ReactNode,
} from 'react';
import { useInForeground } from '../hooks/useInForeground';
import { useLocationWatch } from '../hooks/useLocationWatch';
import { usePermission } from '../hooks/usePermission';

/** `off`: allowed or not, the device cannot say where it is. */
export type PositionStatus =
  'unasked' | 'asking' | 'denied' | 'blocked' | 'off' | 'locating' | 'ready';

export interface Position {
  status: PositionStatus;
  /** Null unless ready. */
  fix: Fix | null;
  quality: FixQuality;
  request(): Promise<void>;
  canOpenSettings: boolean;
  openSettings(): Promise<void>;
}

const WITHOUT_PERMISSION = {
  checking: 'locating',
  unasked: 'unasked',
  asking: 'asking',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'off',
} as const;

const PositionContext = createContext<Position | null>(null);

/** Holds the app's one location watch, which rests in the background. */
export function PositionProvider({ children }: { children: ReactNode }) {
  const permission = usePermission('location');
  const inForeground = useInForeground();
  const { fix, quality, failing } = useLocationWatch(
    permission.status === 'granted' && inForeground,
  );

  const position = useMemo((): Position => {
    if (permission.status !== 'granted') {
      const status = WITHOUT_PERMISSION[permission.status];
      return { ...permission, status, fix: null, quality };
    }
    const waiting = failing ? 'off' : 'locating';
    return { ...permission, status: fix ? 'ready' : waiting, fix, quality };
  }, [permission, fix, quality, failing]);

  return <PositionContext value={position}>{children}</PositionContext>;
}

/** With `ask`, puts the system's question if it has not been put yet. */
export function usePosition({ ask = false } = {}): Position {
  const position = useContext(PositionContext);
  if (!position) {
    throw new Error('usePosition needs a PositionProvider above it');
  }
  const { status, request } = position;
  useEffect(() => {
    if (ask && status === 'unasked') {
      void request();
    }
  }, [ask, status, request]);
  return position;
}
