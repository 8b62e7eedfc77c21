import {
  constrainZoom,
  getFittedSize,
  getInitialZoom,
  MAX_SCALE,
  NO_ZOOM,
  zoomAround,
} from './zoom';

const FRAME = { width: 400, height: 800 };

describe('zoom', () => {
  it('keeps the content at the focal point fixed', () => {
    expect(zoomAround(NO_ZOOM, FRAME, { x: 300, y: 400 }, 2)).toEqual({ scale: 2, x: -100, y: 0 });
  });

  it.each([
    [1080, 9000, { width: 400, height: 10_000 / 3 }],
    [1000, 2500, { width: 320, height: 800 }],
    [4000, 3000, { width: 400, height: 300 }],
  ])('fits %i × %i as %j', (width, height, expectedSize) => {
    const size = getFittedSize({ width, height }, FRAME);

    expect(size.width).toBeCloseTo(expectedSize.width);
    expect(size.height).toBeCloseTo(expectedSize.height);
  });

  it('opens a picture that overflows the frame at its top', () => {
    expect(getInitialZoom(800, 3000)).toEqual({ scale: 1, x: 0, y: 1100 });
  });

  it.each([
    [100, MAX_SCALE],
    [0.1, 1],
  ])('limits a factor of %d to a scale of %d', (factor, expectedScale) => {
    expect(zoomAround(NO_ZOOM, FRAME, { x: 0, y: 0 }, factor).scale).toBe(expectedScale);
  });

  it('moves the image only as far as it overflows the frame', () => {
    expect(constrainZoom({ scale: 2, x: 999, y: 999 }, FRAME, { width: 400, height: 300 })).toEqual(
      {
        scale: 2,
        x: 200,
        y: 0,
      },
    );
  });
});
