import { t } from '@lingui/core/macro';
import type { Size } from '../../model/image';
import { MAX_SCALE, zoomAround, type Zoom } from './zoom';

const SCALE_STEP = 2;

interface ZoomAction {
  name: string;
  label: string;
  isAvailable: boolean;
  getTarget: (zoom: Zoom) => Zoom;
}

/** The accessibility actions that have an effect at `scale`. A move covers half of the frame. */
export function listZoomActions(scale: number, frame: Size, fittedSize: Size): ZoomAction[] {
  const center = { x: frame.width / 2, y: frame.height / 2 };
  // The fitted size has rounding errors below one point.
  const overflowsWidth = fittedSize.width * scale - frame.width >= 1;
  const overflowsHeight = fittedSize.height * scale - frame.height >= 1;
  const actions: ZoomAction[] = [
    {
      name: 'zoomIn',
      label: t`Zoom in`,
      isAvailable: scale < MAX_SCALE,
      getTarget: (zoom) => zoomAround(zoom, frame, center, SCALE_STEP),
    },
    {
      name: 'zoomOut',
      label: t`Zoom out`,
      isAvailable: scale > 1,
      getTarget: (zoom) => zoomAround(zoom, frame, center, 1 / SCALE_STEP),
    },
    {
      name: 'moveUp',
      label: t`Move up`,
      isAvailable: overflowsHeight,
      getTarget: (zoom) => ({ ...zoom, y: zoom.y + center.y }),
    },
    {
      name: 'moveDown',
      label: t`Move down`,
      isAvailable: overflowsHeight,
      getTarget: (zoom) => ({ ...zoom, y: zoom.y - center.y }),
    },
    {
      name: 'moveLeft',
      label: t`Move left`,
      isAvailable: overflowsWidth,
      getTarget: (zoom) => ({ ...zoom, x: zoom.x + center.x }),
    },
    {
      name: 'moveRight',
      label: t`Move right`,
      isAvailable: overflowsWidth,
      getTarget: (zoom) => ({ ...zoom, x: zoom.x - center.x }),
    },
  ];
  return actions.filter(({ isAvailable }) => isAvailable);
}
