import '../../test/native/mocks/nativeModules';
import { Platform } from 'react-native';
import { getImageMetaData } from 'react-native-compressor';
import { Images } from 'react-native-nitro-image';
import { compressImage } from './imageCompressor';

const OPTIONS = { format: 'jpeg', quality: 0.8, getOutputSize: (source) => source };

let images;
let drawnSize;
let savedImage;

/** `pixels` is a 2 × 2 grid, in reading order, that follows rotations and mirrors. */
function createImage(width, height, pixels) {
  const image = {
    width,
    height,
    pixels,
    dispose: jest.fn(),
    resizeAsync: async (newWidth, newHeight) => createImage(newWidth, newHeight, pixels),
    renderIntoAsync: async (foreground) => {
      drawnSize = [foreground.width, foreground.height];
      return createImage(width, height, foreground.pixels);
    },
    mirrorHorizontallyAsync: async () => createImage(width, height, reorder(pixels, [1, 0, 3, 2])),
    async rotateAsync(degrees) {
      const rotatedImage = createImage(height, width, reorder(pixels, [2, 0, 3, 1]));
      if (degrees === 90) return rotatedImage;
      return rotatedImage.rotateAsync(degrees - 90);
    },
    async saveToFileAsync(_path, format, quality) {
      savedImage = { pixels, format, quality };
    },
  };
  images.push(image);
  return image;
}

function reorder(pixels, indexes) {
  return indexes.map((index) => pixels[index]).join('');
}

function mockSourceImage({ width = 64, height = 48, pixels = 'ABCD', orientation = 1 }) {
  Images.loadFromFileAsync.mockResolvedValue(createImage(width, height, pixels));
  getImageMetaData.mockResolvedValue({ Orientation: orientation });
}

beforeEach(() => {
  Platform.OS = 'android';
  images = [];
  Images.createBlankImageAsync.mockImplementation(async (width, height) =>
    createImage(width, height, '    '),
  );
});

describe('compressImage', () => {
  it('scales the upright picture to cover the output size', async () => {
    mockSourceImage({ width: 9000, height: 1080, orientation: 6 });
    const getOutputSize = jest.fn(() => ({ width: 360, height: 480 }));

    const output = await compressImage('/source', { ...OPTIONS, getOutputSize });

    expect(getOutputSize).toHaveBeenCalledWith({ width: 1080, height: 9000 });
    expect(drawnSize).toEqual([360, 3000]);
    expect(output).toMatchObject({ width: 360, height: 480 });
  });

  // Each row is how the EXIF standard stores the upright grid ABCD.
  it.each([
    [1, 'ABCD'],
    [2, 'BADC'],
    [3, 'DCBA'],
    [4, 'CDAB'],
    [5, 'ACBD'],
    [6, 'BDAC'],
    [7, 'DBCA'],
    [8, 'CADB'],
  ])('makes EXIF orientation %i upright on Android', async (orientation, pixels) => {
    mockSourceImage({ orientation, pixels });

    await compressImage('/source', OPTIONS);

    expect(savedImage.pixels).toBe('ABCD');
  });

  it('does not apply the orientation a second time on iOS', async () => {
    Platform.OS = 'ios';
    mockSourceImage({ orientation: 6, pixels: 'ABCD' });

    await compressImage('/source', OPTIONS);

    expect(savedImage.pixels).toBe('ABCD');
  });

  it('saves a JPEG with the quality as a percentage', async () => {
    mockSourceImage({});

    await compressImage('/source', OPTIONS);

    expect(savedImage).toMatchObject({ format: 'jpg', quality: 80 });
  });

  it('saves a PNG on request', async () => {
    mockSourceImage({});

    const { path } = await compressImage('/source', { ...OPTIONS, format: 'png' });

    expect([savedImage.format, path.slice(-4)]).toEqual(['png', '.png']);
  });

  it('disposes every bitmap', async () => {
    mockSourceImage({ orientation: 5 });

    await compressImage('/source', OPTIONS);

    expect(images.filter((image) => image.dispose.mock.calls.length !== 1)).toEqual([]);
  });
});
