import '../../test/native/mocks/nativeModules';
import { render, waitFor } from '@testing-library/react-native';
import QRCode from 'qrcode';
import { useObjectOutput } from 'react-native-vision-camera';
import { AndroidQrScanner } from './AndroidQrScanner';
import { decodeQrCode } from './decodeQrCode';
import { IosQrScanner } from './IosQrScanner';

const PAYLOAD = `mayfly://pair?code=K7QM4XWD&id=${'0123456789abcdef'.repeat(4)}`;
const VIEWFINDER_SIZE_DP = 184;
const BLACK = 0xff000000;
const WHITE = 0xffffffff;

let images;

beforeEach(() => {
  images = [];
});

afterEach(() => jest.useRealTimers());

/** `isDark` takes coordinates from 0 to 1. */
function createImage(width, height, isDark) {
  const image = {
    width,
    height,
    dispose: jest.fn(),
    resizeAsync: async (newWidth, newHeight) => createImage(newWidth, newHeight, isDark),
    cropAsync: async (left, top, right, bottom) =>
      createImage(right - left, bottom - top, (x, y) =>
        isDark((left + x * (right - left)) / width, (top + y * (bottom - top)) / height),
      ),
    toRawPixelDataAsync: jest.fn(async () => {
      const pixels = Uint32Array.from({ length: width * height }, (_, index) =>
        isDark((index % width) / width, Math.floor(index / width) / height) ? BLACK : WHITE,
      );
      return { buffer: pixels.buffer, width, height };
    }),
  };
  images.push(image);
  return image;
}

/** Join's 350 × 320 dp preview, with a code of `codeSizeDp` at the centre of the viewfinder. */
function createSnapshot(codeSizeDp = VIEWFINDER_SIZE_DP) {
  const { modules } = QRCode.create(PAYLOAD);
  const getModuleIndex = (offsetDp) => Math.floor((offsetDp / codeSizeDp + 0.5) * modules.size);
  const isInCode = (index) => index >= 0 && index < modules.size;
  return createImage(1050, 960, (x, y) => {
    const [row, column] = [y * 320 - 145, x * 350 - 175].map(getModuleIndex);
    return isInCode(row) && isInCode(column) && modules.get(row, column);
  });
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

  it('pauses for as long as a slow scan took', async () => {
    jest.useFakeTimers();
    const takeSnapshot = jest.fn(async () => {
      jest.advanceTimersByTime(900);
      return createImage(100, 100, () => false);
    });
    renderAndroidScanner(takeSnapshot);
    await jest.advanceTimersToNextTimerAsync();

    await jest.advanceTimersByTimeAsync(899);
    expect(takeSnapshot).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(1);
    expect(takeSnapshot).toHaveBeenCalledTimes(2);
  });
});

describe('decodeQrCode', () => {
  it.each([0.6, 1, 1.2])('reads a code %d times as large as the viewfinder', async (scale) => {
    expect(await decodeQrCode(createSnapshot(scale * VIEWFINDER_SIZE_DP))).toBe(PAYLOAD);
  });

  it('searches fewer than 100,000 pixels on the JavaScript thread', async () => {
    await decodeQrCode(createSnapshot());

    const { width, height } = images.find((image) => image.toRawPixelDataAsync.mock.lastCall);
    expect(width * height).toBeLessThan(100_000);
  });

  it('disposes every bitmap', async () => {
    await decodeQrCode(createSnapshot());

    expect(images.filter((image) => image.dispose.mock.calls.length !== 1)).toEqual([]);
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
