import {
  composeScene,
  type LabelScene,
  type LatLng,
  type Post,
  type Size,
} from '@park-guide/core';
import { useEffect, useMemo, useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_TEXT_SCALE, ringSpace } from './labelSizes';

export type Scene = LabelScene<Post>;

export const useTextScale = () =>
  Math.max(1, Math.min(MAX_TEXT_SCALE, useWindowDimensions().fontScale));

/** Lays the posts out again when the visitor moves, and never when they turn. */
export function useLabelScene(
  position: LatLng | null,
  posts: readonly Post[],
  { width, height }: Size,
  guideTo?: string,
): Scene | null {
  const textScale = useTextScale();
  const before = useRef<Scene>(null);
  const { lat, lng } = position ?? {};
  const scene = useMemo(() => {
    if (lat === undefined || lng === undefined) {
      return null;
    }
    const space = ringSpace({ width, height }, textScale);
    return composeScene(
      { position: { lat, lng }, posts, space, guideTo },
      before.current,
    );
  }, [lat, lng, posts, width, height, textScale, guideTo]);
  useEffect(() => {
    before.current = scene ?? before.current;
  }, [scene]);
  return scene;
}
