import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import type { CameraRef } from 'react-native-vision-camera';
import type { QrScannerProps } from '../platform';
import { BackCamera } from './BackCamera';
import { decodeQrCode } from './decodeQrCode';
import { timeoutClock } from './timeoutClock';

/** The shortest pause between two scans, in which the JavaScript thread handles input. */
const MIN_SCAN_DELAY_MS = 250;

async function scanPreview(camera: CameraRef | null): Promise<string | null> {
  try {
    return camera && (await decodeQrCode(await camera.takeSnapshot()));
  } catch {
    // takeSnapshot fails while the preview is not streaming; the next scan retries.
    return null;
  }
}

/** Decodes preview snapshots, because Android's native scanner is ML Kit, which reports usage. */
export function AndroidQrScanner({ onScan, onError }: QrScannerProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const reportPayload = useEffectEvent(onScan);

  useEffect(() => {
    let isMounted = true;
    let timeoutId: ReturnType<typeof setTimeout>;

    function scheduleScan(delayMs: number): void {
      timeoutId = setTimeout(() => void scanOnce(), Math.max(MIN_SCAN_DELAY_MS, delayMs));
    }
    async function scanOnce(): Promise<void> {
      const startTime = timeoutClock.getMonotonicTime();
      const payload = await scanPreview(cameraRef.current);
      if (!isMounted) return;
      // A detailed scene takes many times longer to search. Half of the time stays free for input.
      scheduleScan(timeoutClock.getMonotonicTime() - startTime);
      if (payload !== null) reportPayload(payload);
    }

    scheduleScan(0);
    return () => {
      isMounted = false;
      clearTimeout(timeoutId);
    };
  }, []);

  return <BackCamera ref={cameraRef} onError={onError} />;
}
