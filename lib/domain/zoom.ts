/** The geometry of a zoomed page. The functions are worklets, because gestures call them. */

const MAX_SCALE = 6;

export interface Size {
  width: number;
  height: number;
}

type Point = { x: number; y: number };

/** A scale around the viewport's centre, followed by a translation. */
export type Zoom = Point & { scale: number };

export const IDENTITY_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

function clampOffset(offset: number, edge: number, scale: number): number {
  'worklet';
  const maxOffset = (edge * (scale - 1)) / 2;
  return Math.min(Math.max(offset, -maxOffset), maxOffset);
}

/** Moves the content by `delta`, never so far that one of its edges enters the viewport. */
export function panBy({ scale, x, y }: Zoom, delta: Point, size: Size): Zoom {
  'worklet';
  return {
    scale,
    x: clampOffset(x + delta.x, size.width, scale),
    y: clampOffset(y + delta.y, size.height, scale),
  };
}

/** Multiplies the scale by `factor`, and keeps the content under `focus` where it is. */
export function zoomAround(zoom: Zoom, factor: number, focus: Point, size: Size): Zoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const delta = {
    x: (zoom.x + size.width / 2 - focus.x) * growth,
    y: (zoom.y + size.height / 2 - focus.y) * growth,
  };
  return panBy({ scale, x: zoom.x, y: zoom.y }, delta, size);
}
