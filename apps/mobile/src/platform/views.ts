import type { ComponentType, Ref } from 'react';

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

/** Each view fills its parent and draws no controls. */
export interface PlatformViews {
  /** Mounted only after the camera permission is granted. */
  QrScanner: ComponentType<QrScannerProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
