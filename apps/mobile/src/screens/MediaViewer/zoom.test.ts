import { constrainZoom, MAX_SCALE, NO_ZOOM, zoomAround } from './zoom';

const FRAME = { width: 400, height: 800 };

describe('zoom', () => {
  it('keeps the content under the fingers still', () => {
    expect(zoomAround(NO_ZOOM, FRAME, { x: 300, y: 400 }, 2)).toEqual({ scale: 2, x: -100, y: 0 });
  });

  it('limits the scale', () => {
    expect(zoomAround(NO_ZOOM, FRAME, { x: 0, y: 0 }, 100).scale).toBe(MAX_SCALE);
    expect(zoomAround(NO_ZOOM, FRAME, { x: 0, y: 0 }, 0.1).scale).toBe(1);
  });

  it('moves the image only as far as it overflows the frame', () => {
    expect(constrainZoom({ scale: 2, x: 999, y: 999 }, FRAME, 4 / 3)).toEqual({
      scale: 2,
      x: 200,
      y: 0,
    });
  });
});
