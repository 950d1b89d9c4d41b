import { snapToGrid } from '@barsati/domain';
import fc from 'fast-check';

import { clusterListings, computeExpansionRegion } from './clusters';

const MAP_WIDTH = 320;
const PROPERTY_OPTIONS = { seed: 4 };

const buildListings = (points) =>
  points.map((point, index) => ({ ...point, id: String(index), publishedAt: index }));

const listingsArbitrary = fc
  .array(fc.tuple(fc.nat(20), fc.nat(20)), { maxLength: 60, size: 'max' })
  .map((cells) =>
    buildListings(
      cells.map(([row, column]) => snapToGrid({ lat: 13 + row / 400, lng: 77 + column / 400 })),
    ),
  );
const spanArbitrary = fc.double({ min: 0.001, max: 1.4, noNaN: true });

test('puts each listing in exactly one cluster', () => {
  fc.assert(
    fc.property(listingsArbitrary, spanArbitrary, (listings, lngSpan) => {
      const clusters = clusterListings(listings, lngSpan, MAP_WIDTH);

      const memberIds = clusters.flatMap((cluster) => cluster.listings.map(({ id }) => id));
      expect(memberIds.sort()).toEqual(listings.map(({ id }) => id).sort());
    }),
    PROPERTY_OPTIONS,
  );
});

test('a cluster either is at one point or splits in its expansion region', () => {
  fc.assert(
    fc.property(listingsArbitrary, spanArbitrary, (allListings, lngSpan) => {
      for (const { listings } of clusterListings(allListings, lngSpan, MAP_WIDTH)) {
        const region = computeExpansionRegion(listings);
        const pointCount = new Set(listings.map(({ lat, lng }) => `${lat},${lng}`)).size;

        if (region === null) expect(pointCount).toBe(1);
        else expect(clusterListings(listings, region.lngSpan, MAP_WIDTH).length).toBeGreaterThan(1);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('orders the listings at one point newest first', () => {
  const listings = buildListings(Array(3).fill({ lat: 13, lng: 77 }));

  const [cluster] = clusterListings(listings, 0.001, MAP_WIDTH);

  expect(cluster.listings.map(({ publishedAt }) => publishedAt)).toEqual([2, 1, 0]);
});
