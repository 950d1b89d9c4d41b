import type { Coordinates } from '@barsati/domain';

import type { MapRegion } from '../../../mobile/src/services/views/nativeViews';

export interface Size {
  width: number;
  height: number;
}
export interface Point {
  x: number;
  y: number;
}

/** The centre and scale of an equirectangular projection. */
export interface Camera extends Coordinates {
  pixelsPerDegree: number;
}

const MIN_PIXELS_PER_DEGREE = 20;
const MAX_PIXELS_PER_DEGREE = 400_000;

export function fitRegion({ lat, lng, latSpan, lngSpan }: MapRegion, size: Size): Camera {
  return {
    lat,
    lng,
    pixelsPerDegree: Math.min(size.height / latSpan, size.width / lngSpan, MAX_PIXELS_PER_DEGREE),
  };
}

export function getVisibleRegion({ lat, lng, pixelsPerDegree }: Camera, size: Size): MapRegion {
  return {
    lat,
    lng,
    latSpan: size.height / pixelsPerDegree,
    lngSpan: size.width / pixelsPerDegree,
  };
}

export function projectCoordinate({ lat, lng }: Coordinates, camera: Camera, size: Size): Point {
  return {
    x: size.width / 2 + (lng - camera.lng) * camera.pixelsPerDegree,
    y: size.height / 2 - (lat - camera.lat) * camera.pixelsPerDegree,
  };
}

export function panCamera({ lat, lng, pixelsPerDegree }: Camera, offset: Point): Camera {
  return {
    lat: lat + offset.y / pixelsPerDegree,
    lng: lng - offset.x / pixelsPerDegree,
    pixelsPerDegree,
  };
}

export function zoomCamera(camera: Camera, factor: number): Camera {
  const pixelsPerDegree = Math.min(
    Math.max(camera.pixelsPerDegree * factor, MIN_PIXELS_PER_DEGREE),
    MAX_PIXELS_PER_DEGREE,
  );
  return { ...camera, pixelsPerDegree };
}
