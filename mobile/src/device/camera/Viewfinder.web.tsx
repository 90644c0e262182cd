import {
  lazy,
  Suspense,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import { useIsSimulated } from '../simulation.web';
import { LivePicture } from './LivePicture.web';
import { toJpegUri, type Picture } from './picture.web';
import { readCodes } from './readCodes.web';
import type { ViewfinderProps } from './types';

const DrawnPicture = lazy(() => import('./scenery/DrawnPicture.web'));
const REST_BETWEEN_READS_MS = 100;

export function Viewfinder({ ref, view, onCodes, onError }: ViewfinderProps) {
  const Source = useIsSimulated() ? DrawnPicture : LivePicture;
  const [picture, setPicture] = useState<Picture | null>(null);
  const scanning = onCodes !== undefined;

  useImperativeHandle(
    ref,
    () => ({
      takePhoto: () =>
        picture
          ? toJpegUri(picture)
          : Promise.reject(new Error('The camera is not ready yet')),
    }),
    [picture],
  );

  const read = useEffectEvent((from: Picture) => readCodes(from, view));
  const listeners = useEffectEvent(() => ({ onCodes, onError }));
  useEffect(() => {
    let wanted = scanning;
    const scan = async () => {
      while (wanted && picture?.isConnected) {
        const codes = await read(picture);
        if (wanted) {
          listeners().onCodes?.(codes);
        }
        await new Promise(wake => setTimeout(wake, REST_BETWEEN_READS_MS));
      }
    };
    scan().catch(error => wanted && listeners().onError?.(error));
    return () => {
      wanted = false;
    };
  }, [picture, scanning]);

  return (
    <Suspense>
      <Source view={view} onReady={setPicture} onError={onError} />
    </Suspense>
  );
}
