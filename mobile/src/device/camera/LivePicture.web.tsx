import { useEffect, useEffectEvent, useRef } from 'react';
import { permissions } from '../permissions.web';
import { FILL, type PictureProps } from './picture.web';

const REAR_CAMERA = {
  video: {
    facingMode: 'environment',
    width: 1280,
    height: 720,
    // Otherwise a camera of another shape is cropped to that size.
    resizeMode: 'none',
  },
};

export function LivePicture({ onReady, onError }: PictureProps) {
  const video = useRef<HTMLVideoElement>(null);
  const fail = useEffectEvent((error: Error) => onError?.(error));

  useEffect(() => {
    let wanted = true;
    const opening = (async () => {
      // As a simulated visit ends, this is mounted for a moment with no leave to film.
      if ((await permissions.check('camera')) !== 'granted') {
        return;
      }
      const stream = await navigator.mediaDevices.getUserMedia(REAR_CAMERA);
      const [track] = stream.getVideoTracks();
      if (wanted && video.current) {
        track.onended = () => fail(new Error('The camera was disconnected'));
        video.current.srcObject = stream;
      }
      return track;
    })().catch(error => {
      if (wanted) {
        fail(error);
      }
    });
    return () => {
      wanted = false;
      void opening.then(track => track?.stop());
    };
  }, []);

  return (
    <video
      ref={video}
      style={FILL}
      autoPlay
      muted
      playsInline
      aria-hidden
      onPlaying={event => onReady(event.currentTarget)}
    />
  );
}
