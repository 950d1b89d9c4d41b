import { distanceBetween, geohashForLocation } from 'geofire-common';
import { z } from 'zod';

/** Slightly under the true 111.19 km, so that a bounding box always contains its circle. */
const KM_PER_DEGREE = 111;
const GRID_STEPS_PER_DEGREE = 400;
/** Covers the largest offset that `snapToGrid` introduces. */
export const APPROXIMATE_AREA_RADIUS_KM = 0.3;

const OUTSIDE_INDIA_MESSAGE = 'Choose a place in India';

export const coordinatesSchema = z.object({
  lat: z
    .number('Set the pin on the map')
    .min(6, OUTSIDE_INDIA_MESSAGE)
    .max(38, OUTSIDE_INDIA_MESSAGE),
  lng: z
    .number('Set the pin on the map')
    .min(68, OUTSIDE_INDIA_MESSAGE)
    .max(98, OUTSIDE_INDIA_MESSAGE),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

export interface Bounds {
  minLat: number;
  maxLat: number;
  minLng: number;
  maxLng: number;
}

/** The stored fields by which a requirement or a saved search is found from a location. */
export interface AreaIndex extends Bounds {
  geohash3Cells: string[];
}

/** The haversine distance. */
export function computeDistanceKm(from: Coordinates, to: Coordinates): number {
  return distanceBetween([from.lat, from.lng], [to.lat, to.lng]);
}

export function computeCircleBounds({ lat, lng }: Coordinates, radiusKm: number): Bounds {
  const latDelta = radiusKm / KM_PER_DEGREE;
  const lngDelta = latDelta / Math.cos((lat * Math.PI) / 180);
  return {
    minLat: lat - latDelta,
    maxLat: lat + latDelta,
    minLng: lng - lngDelta,
    maxLng: lng + lngDelta,
  };
}

export function computeGeohash3({ lat, lng }: Coordinates): string {
  return geohashForLocation([lat, lng], 3);
}

export function computeAreaIndex(points: Coordinates[]): AreaIndex {
  const lats = points.map((point) => point.lat);
  const lngs = points.map((point) => point.lng);
  return {
    geohash3Cells: [...new Set(points.map(computeGeohash3))],
    minLat: Math.min(...lats),
    maxLat: Math.max(...lats),
    minLng: Math.min(...lngs),
    maxLng: Math.max(...lngs),
  };
}

/** The 1 to 4 geohash cells that cover `bounds`, whose span is at most MAX_MAP_SPAN_DEGREES. */
export function computeCoveringCells({ minLat, maxLat, minLng, maxLng }: Bounds): string[] {
  return computeAreaIndex([
    { lat: minLat, lng: minLng },
    { lat: minLat, lng: maxLng },
    { lat: maxLat, lng: minLng },
    { lat: maxLat, lng: maxLng },
  ]).geohash3Cells;
}

/** Rounds to the 0.0025° grid on which listings are public. */
export function snapToGrid({ lat, lng }: Coordinates): Coordinates {
  return {
    lat: Math.round(lat * GRID_STEPS_PER_DEGREE) / GRID_STEPS_PER_DEGREE,
    lng: Math.round(lng * GRID_STEPS_PER_DEGREE) / GRID_STEPS_PER_DEGREE,
  };
}
