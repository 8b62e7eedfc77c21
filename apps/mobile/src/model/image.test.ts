import { getCoverSize, getPhotoSize, getThumbnailCropSize, isPngPreferred } from './image';

const MEBIBYTE = 1024 * 1024;

describe('getPhotoSize', () => {
  it.each([
    ['a scrolling screenshot', 1080, 9000, 'standard', 1080, 9000],
    ['a wider scrolling screenshot', 1440, 12_000, 'standard', 1080, 9000],
    ['a panorama', 16_000, 4000, 'standard', 4320, 1080],
    ['a photo', 4096, 3072, 'standard', 2048, 1536],
    ['a small picture', 64, 48, 'standard', 64, 48],
    ['a screenshot above 16 megapixels', 2000, 32_000, 'standard', 1000, 16_000],
    ['a line', 1, 131_000, 'standard', 1, 65_500],
    ['a photo', 4096, 3072, 'full', 4096, 3072],
    ['a photo above 16 megapixels', 8000, 8000, 'full', 4000, 4000],
  ])('scales %s of %i × %i in %s quality to %i × %i', (_name, width, height, quality, ...size) => {
    expect(Object.values(getPhotoSize({ width, height }, quality))).toEqual(size);
  });
});

describe('getThumbnailCropSize', () => {
  it.each([
    [1080, 9000, { width: 360, height: 480 }],
    [9000, 1080, { width: 480, height: 240 }],
    [4000, 3000, { width: 480, height: 360 }],
    [64, 48, { width: 64, height: 48 }],
  ])('crops and scales %i × %i to %j', (width, height, expectedSize) => {
    expect(getThumbnailCropSize({ width, height }, 480)).toEqual(expectedSize);
  });
});

describe('getCoverSize', () => {
  it('keeps the proportions of the source', () => {
    const size = getCoverSize({ width: 1080, height: 9000 }, { width: 360, height: 480 });

    expect(size).toEqual({ width: 360, height: 3000 });
  });
});

describe('isPngPreferred', () => {
  it.each([
    [MEBIBYTE, 1000, true],
    [4 * MEBIBYTE, MEBIBYTE, true],
    [4 * MEBIBYTE + 1, MEBIBYTE, false],
  ])('for pngBytes=%i and jpegBytes=%i is %s', (pngBytes, jpegBytes, expected) => {
    expect(isPngPreferred(pngBytes, jpegBytes)).toBe(expected);
  });
});
