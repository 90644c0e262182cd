import { useEffect, useRef } from 'react';
import type { VideoViewProps } from './video.types';

const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;

export function VideoView({ uri, label, paused, onError }: VideoViewProps) {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (paused) {
      video.current?.pause();
    }
  }, [paused]);
  return (
    <video
      ref={video}
      src={uri}
      aria-label={label}
      autoPlay
      controls
      playsInline
      onError={onError}
      style={FILL}
    />
  );
}
