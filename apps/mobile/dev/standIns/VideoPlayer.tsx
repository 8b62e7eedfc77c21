import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';
import type { VideoPlayerProps } from '../../src/platform';

export function VideoPlayer({
  ref,
  uri,
  paused,
  onLoad,
  onProgress,
  onEnd,
  onError,
}: VideoPlayerProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  useImperativeHandle(ref, () => ({
    seek(positionMs) {
      videoRef.current!.currentTime = positionMs / 1000;
    },
  }));

  const handlePlayError = useEffectEvent((error: DOMException) => {
    // A pause or an unmount aborts a pending play request.
    if (error.name !== 'AbortError') {
      onError();
    }
  });

  useEffect(() => {
    if (paused) {
      videoRef.current!.pause();
    } else {
      videoRef.current!.play().catch((error: DOMException) => handlePlayError(error));
    }
  }, [paused, uri]);

  return (
    <video
      ref={videoRef}
      src={uri}
      playsInline
      aria-hidden
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' }}
      onLoadedMetadata={(event) => onLoad(event.currentTarget.duration * 1000)}
      onTimeUpdate={(event) => onProgress(event.currentTarget.currentTime * 1000)}
      onEnded={onEnd}
      onError={onError}
    />
  );
}
