import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Video, { type VideoRef } from 'react-native-video';
import type { VideoPlayerProps } from '../platform';

export function VideoPlayer({
  ref,
  uri,
  paused,
  onLoad,
  onProgress,
  onEnd,
  onError,
}: VideoPlayerProps): ReactElement {
  const videoRef = useRef<VideoRef>(null);
  useImperativeHandle(ref, () => ({
    seek: (positionMs) => videoRef.current?.seek(positionMs / 1000),
  }));

  return (
    <Video
      ref={videoRef}
      source={{ uri }}
      paused={paused}
      style={StyleSheet.absoluteFill}
      resizeMode="contain"
      // AirPlay would send the decrypted video to another device.
      allowsExternalPlayback={false}
      ignoreSilentSwitch="ignore"
      onLoad={({ duration }) => onLoad(duration * 1000)}
      onProgress={({ currentTime }) => onProgress(currentTime * 1000)}
      onEnd={onEnd}
      onError={() => onError()}
    />
  );
}
