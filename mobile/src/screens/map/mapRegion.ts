import {
  computeCircleBounds,
  MAX_MAP_SPAN_DEGREES,
  type Bounds,
  type Coordinates,
} from '@barsati/domain';

import type { MapRegion } from '../../services/views/nativeViews';

/** A fraction of the span. On a phone it is less than half the width of a pin. */
const EDGE_TOLERANCE = 0.04;

/** The region whose height is the search circle's diameter. `aspectRatio` is width over height. */
export function computeSearchRegion(
  center: Coordinates,
  radiusKm: number,
  aspectRatio: number,
): MapRegion {
  const { minLat, maxLat, minLng, maxLng } = computeCircleBounds(center, radiusKm);
  return {
    lat: center.lat,
    lng: center.lng,
    latSpan: maxLat - minLat,
    lngSpan: (maxLng - minLng) * aspectRatio,
  };
}

export function scaleRegion(region: MapRegion, factor: number): MapRegion {
  return { ...region, latSpan: region.latSpan * factor, lngSpan: region.lngSpan * factor };
}

export function isSearchableRegion({ latSpan, lngSpan }: MapRegion): boolean {
  return Math.max(latSpan, lngSpan) <= MAX_MAP_SPAN_DEGREES;
}

/** Clamped, because geohash encoding throws beyond a pole or the antimeridian. */
export function computeRegionBounds({ lat, lng, latSpan, lngSpan }: MapRegion): Bounds {
  return {
    minLat: Math.max(lat - latSpan / 2, -90),
    maxLat: Math.min(lat + latSpan / 2, 90),
    minLng: Math.max(lng - lngSpan / 2, -180),
    maxLng: Math.min(lng + lngSpan / 2, 180),
  };
}

/** Whether every edge of `second` is within EDGE_TOLERANCE of the same edge of `first`. */
export function areRegionsNearlyEqual(first: MapRegion, second: MapRegion): boolean {
  const getDifference = (key: keyof MapRegion): number => Math.abs(first[key] - second[key]);
  return (
    getDifference('lat') + getDifference('latSpan') / 2 <= first.latSpan * EDGE_TOLERANCE &&
    getDifference('lng') + getDifference('lngSpan') / 2 <= first.lngSpan * EDGE_TOLERANCE
  );
}
