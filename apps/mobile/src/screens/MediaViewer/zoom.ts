export const MAX_SCALE = 6;

/** A scale about the frame's centre, followed by a translation. */
export type Zoom = { scale: number; x: number; y: number };

interface Size {
  width: number;
  height: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** Multiplies the scale by `factor` and keeps the content at `point`, in frame coordinates, still. */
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
export function constrainZoom({ scale, x, y }: Zoom, frame: Size, aspectRatio: number): Zoom {
  'worklet';
  const imageWidth = Math.min(frame.width, frame.height * aspectRatio) * scale;
  const maxX = Math.max(0, (imageWidth - frame.width) / 2);
  const maxY = Math.max(0, (imageWidth / aspectRatio - frame.height) / 2);
  return { scale, x: Math.min(Math.max(x, -maxX), maxX), y: Math.min(Math.max(y, -maxY), maxY) };
}
