// Gesture handlers call these functions on the UI thread, so each one is a worklet.

interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the offset of the image's centre from the viewport's centre. */
export interface Zoom extends Point {
  scale: number;
}

export const initialZoom: Zoom = { scale: 1, x: 0, y: 0 };

const maxScale = 6;
const doubleTapScale = 2.5;

function clampNumber(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Multiplies the scale by `factor`, keeping the part of the image at `focalPoint` stationary. */
export function scaleZoom(zoom: Zoom, factor: number, focalPoint: Point, viewport: Size): Zoom {
  'worklet';
  const scale = clampNumber(zoom.scale * factor, 1, maxScale);
  const focalX = focalPoint.x - viewport.width / 2;
  const focalY = focalPoint.y - viewport.height / 2;
  return {
    scale,
    x: focalX - ((focalX - zoom.x) * scale) / zoom.scale,
    y: focalY - ((focalY - zoom.y) * scale) / zoom.scale,
  };
}

export function toggleZoom(zoom: Zoom, focalPoint: Point, viewport: Size): Zoom {
  'worklet';
  return zoom.scale > 1 ? initialZoom : scaleZoom(zoom, doubleTapScale, focalPoint, viewport);
}

/** Limits the offset on each axis to the amount by which the image overflows the viewport. */
export function constrainZoom(zoom: Zoom, image: Size, viewport: Size): Zoom {
  'worklet';
  const fitScale = Math.min(viewport.width / image.width, viewport.height / image.height);
  const maxX = Math.max(image.width * fitScale * zoom.scale - viewport.width, 0) / 2;
  const maxY = Math.max(image.height * fitScale * zoom.scale - viewport.height, 0) / 2;
  return {
    scale: zoom.scale,
    x: clampNumber(zoom.x, -maxX, maxX),
    y: clampNumber(zoom.y, -maxY, maxY),
  };
}
