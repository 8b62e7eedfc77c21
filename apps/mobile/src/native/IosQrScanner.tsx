import type { ReactElement } from 'react';
import { isScannedCode, type ScannedObjectType, useObjectOutput } from 'react-native-vision-camera';
import type { QrScannerProps } from '../platform';
import { BackCamera } from './BackCamera';

/** A constant, because a new array makes useObjectOutput reconfigure the camera. */
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

export function IosQrScanner({ onScan, onError }: QrScannerProps): ReactElement {
  const objectOutput = useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      for (const { value } of objects.filter(isScannedCode)) {
        if (value) onScan(value);
      }
    },
  });
  return <BackCamera outputs={[objectOutput]} onError={onError} />;
}
