import type { Size } from '../../model/image';

export const MAX_SCALE = 6;

/** A picture that is narrower than any phone's screen is a scrolling screenshot. */
const SCROLLING_ASPECT_RATIO = 1 / 2.5;

/** A scale about the frame's centre, followed by a translation. */
export type Zoom = { scale: number; x: number; y: number };

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** The size without zoom: the whole picture, or the frame's width for a scrolling screenshot. */
export function getFittedSize(pixelSize: Size, frame: Size): Size {
  const aspectRatio = pixelSize.width / pixelSize.height;
  const width =
    aspectRatio < SCROLLING_ASPECT_RATIO
      ? frame.width
      : Math.min(frame.width, frame.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** A picture that is taller than its frame opens at its top. */
export function getInitialZoom(frameHeight: number, fittedHeight: number): Zoom {
  return { ...NO_ZOOM, y: Math.max(0, (fittedHeight - frameHeight) / 2) };
}

/** Multiplies the scale by `factor` and keeps the content at `point` (frame coordinates) fixed. */
export function zoomAround(
  zoom: Zoom,
  frame: Size,
  point: { x: number; y: number },
  factor: number,
): Zoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_SCALE);
  const ratio = scale / zoom.scale;
  const pointX = point.x - frame.width / 2;
  const pointY = point.y - frame.height / 2;
  return { scale, x: pointX + (zoom.x - pointX) * ratio, y: pointY + (zoom.y - pointY) * ratio };
}

/** Limits the translation so that no edge of the image moves inside the frame. */
export function constrainZoom({ scale, x, y }: Zoom, frame: Size, fittedSize: Size): Zoom {
  'worklet';
  const maxX = Math.max(0, (fittedSize.width * scale - frame.width) / 2);
  const maxY = Math.max(0, (fittedSize.height * scale - frame.height) / 2);
  return { scale, x: Math.min(Math.max(x, -maxX), maxX), y: Math.min(Math.max(y, -maxY), maxY) };
}
