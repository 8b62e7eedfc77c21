import type { ComponentType, Ref } from 'react';
import type { ViewProps } from 'react-native';
import type { LayoutDirection } from '../model/language';

export interface QrScannerProps {
  /** Fires for every decoded frame, so the same payload can repeat. */
  onScan: (payload: string) => void;
  /** The camera is missing or failed to start. */
  onError: () => void;
}

export interface VideoPlayerHandle {
  seek(positionMs: number): void;
}

export interface VideoPlayerProps {
  ref?: Ref<VideoPlayerHandle>;
  uri: string;
  paused: boolean;
  onLoad: (durationMs: number) => void;
  onProgress: (positionMs: number) => void;
  onEnd: () => void;
  onError: () => void;
}

export interface DirectionViewProps extends ViewProps {
  direction: LayoutDirection;
}

/** The scanner and the player fill their parent and draw no controls. */
export interface PlatformViews {
  DirectionView: ComponentType<DirectionViewProps>;
  /** Mounted only after the camera permission is granted. */
  QrScanner: ComponentType<QrScannerProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
