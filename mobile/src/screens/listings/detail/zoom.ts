export const MAX_ZOOM_SCALE = 4;

interface Point {
  x: number;
  y: number;
}

export interface ViewportSize {
  width: number;
  height: number;
}

/** A scale about the viewport's centre, followed by a translation of `x` and `y`. */
export interface Zoom extends Point {
  scale: number;
}

export const IDENTITY_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Limits the translation so that the scaled content still covers `viewport`. */
export function clampTranslation({ scale, x, y }: Zoom, viewport: ViewportSize): Zoom {
  'worklet';
  const maxX = (viewport.width * (scale - 1)) / 2;
  const maxY = (viewport.height * (scale - 1)) / 2;
  return { scale, x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY) };
}

/** Multiplies the scale by `factor`, and keeps the content under `focalPoint` in position. */
export function scaleAroundPoint(
  zoom: Zoom,
  factor: number,
  focalPoint: Point,
  viewport: ViewportSize,
): Zoom {
  'worklet';
  const scale = clampValue(zoom.scale * factor, 1, MAX_ZOOM_SCALE);
  const ratio = scale / zoom.scale;
  const focalX = focalPoint.x - viewport.width / 2;
  const focalY = focalPoint.y - viewport.height / 2;
  return clampTranslation(
    { scale, x: focalX - (focalX - zoom.x) * ratio, y: focalY - (focalY - zoom.y) * ratio },
    viewport,
  );
}
