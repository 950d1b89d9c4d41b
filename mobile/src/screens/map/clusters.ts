import { computeAreaIndex, type Coordinates, type Listing } from '@barsati/domain';
import Supercluster from 'supercluster';

import type { MapRegion } from '../../services/views/nativeViews';

/** In points: the width of a rent pin. */
const CLUSTER_RADIUS = 60;
/** Under one step of the grid on which listings are public. */
const SAME_POINT_DEGREES = 0.002;
/** Spreads a cluster over more than twice CLUSTER_RADIUS on the narrowest phone. */
const EXPANSION_MARGIN_FACTOR = 2;

export interface ListingCluster extends Coordinates {
  id: string;
  /** One or more, newest first. */
  listings: Listing[];
}

/** Groups the listings whose pins would overlap when `lngSpan` degrees fill `mapWidth` points. */
export function clusterListings(
  listings: Listing[],
  lngSpan: number,
  mapWidth: number,
): ListingCluster[] {
  // Supercluster floors a fractional zoom, so `extent` carries the scale and there is one level.
  const index = new Supercluster<Listing, object>({
    maxZoom: 0,
    extent: (360 / lngSpan) * mapWidth,
    radius: CLUSTER_RADIUS,
  }).load(
    listings.map((listing) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [listing.lng, listing.lat] },
      properties: listing,
    })),
  );

  return index.getClusters([-180, -90, 180, 90], 0).map(({ geometry, properties }) => {
    const [lng = 0, lat = 0] = geometry.coordinates;
    const members =
      'cluster_id' in properties
        ? index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties)
        : [properties];
    members.sort((first, second) => second.publishedAt - first.publishedAt);
    return { id: members.map(({ id }) => id).join(), lat, lng, listings: members };
  });
}

/** The region in which `listings` form several clusters, or null when they are at one point. */
export function computeExpansionRegion(listings: Listing[]): MapRegion | null {
  const { minLat, maxLat, minLng, maxLng } = computeAreaIndex(listings);
  const extentDegrees = Math.max(maxLat - minLat, maxLng - minLng);
  if (extentDegrees < SAME_POINT_DEGREES) return null;
  const span = extentDegrees * EXPANSION_MARGIN_FACTOR;
  return { lat: (minLat + maxLat) / 2, lng: (minLng + maxLng) / 2, latSpan: span, lngSpan: span };
}
