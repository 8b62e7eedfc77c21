import '../../test/native/mocks/nativeModules';
import { render, waitFor } from '@testing-library/react-native';
import QRCode from 'qrcode';
import { useObjectOutput } from 'react-native-vision-camera';
import { AndroidQrScanner } from './AndroidQrScanner';
import { IosQrScanner } from './IosQrScanner';

const PAYLOAD = `mayfly://pair?code=K7QM4XWD&id=${'0123456789abcdef'.repeat(4)}`;

/** Returns a 1080 × 1080 snapshot, 60% of whose width shows a QR code. */
function createSnapshot(size = 1080) {
  const { modules } = QRCode.create(PAYLOAD);
  const getModuleIndex = (position) => Math.floor(((position / size - 0.2) / 0.6) * modules.size);
  const isInCode = (index) => index >= 0 && index < modules.size;
  return {
    width: size,
    height: size,
    dispose: jest.fn(),
    resizeAsync: async (width) => createSnapshot(width),
    async toRawPixelDataAsync() {
      const pixels = Uint32Array.from({ length: size * size }, (_, index) => {
        const row = getModuleIndex(Math.floor(index / size));
        const column = getModuleIndex(index % size);
        const isDark = isInCode(row) && isInCode(column) && modules.get(row, column);
        return isDark ? 0xff000000 : 0xffffffff;
      });
      return { buffer: pixels.buffer, width: size, height: size };
    },
  };
}

function renderAndroidScanner(takeSnapshot) {
  const onScan = jest.fn();
  render(<AndroidQrScanner onScan={onScan} onError={() => {}} />, {
    createNodeMock: () => ({ takeSnapshot }),
  });
  return onScan;
}

function waitForPayload(onScan) {
  return waitFor(() => expect(onScan).toHaveBeenCalledWith(PAYLOAD), { timeout: 30_000 });
}

describe('AndroidQrScanner', () => {
  it('keeps scanning until the preview delivers a code', async () => {
    const takeSnapshot = jest
      .fn(async () => createSnapshot())
      .mockRejectedValueOnce(new Error("PreviewView isn't ready yet!"));

    await waitForPayload(renderAndroidScanner(takeSnapshot));

    expect(takeSnapshot.mock.calls.length).toBeGreaterThan(1);
  });

  it('disposes the snapshot', async () => {
    const snapshot = createSnapshot();

    await waitForPayload(renderAndroidScanner(async () => snapshot));

    expect(snapshot.dispose).toHaveBeenCalled();
  });
});

describe('IosQrScanner', () => {
  it('reports only codes that have a value', () => {
    const onScan = jest.fn();
    render(<IosQrScanner onScan={onScan} onError={() => {}} />);

    useObjectOutput.mock.lastCall[0].onObjectsScanned([{ value: undefined }, { value: PAYLOAD }]);

    expect(onScan.mock.calls).toEqual([[PAYLOAD]]);
  });
});
