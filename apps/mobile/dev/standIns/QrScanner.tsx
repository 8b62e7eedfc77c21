import jsQR from 'jsqr';
import {
  useEffect,
  useEffectEvent,
  useRef,
  type ComponentType,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { useStore } from 'zustand';
import type { QrScannerProps } from '../../src/platform';
import type { DeviceStore } from '../deviceState';

const SCAN_INTERVAL_MS = 250;

const FILL_PARENT: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };

function decodeQrCode(source: CanvasImageSource, width: number, height: number): string | null {
  if (width === 0 || height === 0) {
    return null;
  }
  const context = new OffscreenCanvas(width, height).getContext('2d')!;
  context.drawImage(source, 0, 0, width, height);
  return jsQR(context.getImageData(0, 0, width, height).data, width, height)?.data ?? null;
}

function useScanLoop(decodeFrame: () => string | null, onScan: QrScannerProps['onScan']): void {
  const scanFrame = useEffectEvent(() => {
    const payload = decodeFrame();
    if (payload !== null) {
      onScan(payload);
    }
  });

  useEffect(() => {
    const intervalId = window.setInterval(() => scanFrame(), SCAN_INTERVAL_MS);
    return () => window.clearInterval(intervalId);
  }, []);
}

function ImageScanner({ url, onScan }: { url: string } & QrScannerProps): ReactElement {
  const imageRef = useRef<HTMLImageElement>(null);

  useScanLoop(() => {
    const image = imageRef.current;
    return image?.complete ? decodeQrCode(image, image.naturalWidth, image.naturalHeight) : null;
  }, onScan);

  return <img ref={imageRef} src={url} alt="" style={{ ...FILL_PARENT, objectFit: 'contain' }} />;
}

function WebcamScanner({ onScan, onError }: QrScannerProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const video = videoRef.current!;
    const streamPromise = navigator.mediaDevices.getUserMedia({ video: true }).then(
      (stream) => (video.srcObject = stream),
      () => reportError(),
    );
    return () => {
      void streamPromise.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
    };
  }, []);

  useScanLoop(() => {
    const video = videoRef.current;
    return video && decodeQrCode(video, video.videoWidth, video.videoHeight);
  }, onScan);

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      aria-hidden
      style={{ ...FILL_PARENT, objectFit: 'cover' }}
    />
  );
}

function BrokenScanner({ onError }: QrScannerProps): null {
  useEffect(() => onError(), [onError]);
  return null;
}

export function createQrScanner(store: DeviceStore): ComponentType<QrScannerProps> {
  return function QrScanner(props) {
    const camera = useStore(store, (state) => state.camera);
    const imageUrl = useStore(store, (state) => state.cameraImageUrl);

    if (camera === 'crashing') {
      throw new Error('Scanner rendering failed: camera=crashing');
    }
    if (camera === 'broken') {
      return <BrokenScanner {...props} />;
    }
    if (imageUrl !== null) {
      return <ImageScanner url={imageUrl} {...props} />;
    }
    return camera === 'webcam' ? <WebcamScanner {...props} /> : null;
  };
}
