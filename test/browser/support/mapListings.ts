import { MAX_MAP_LISTINGS, MAX_RENT, MAX_TITLE_LENGTH } from '@barsati/domain';

import { seedListing } from '../../../dev/factories/documents';
import { seedPhotos } from '../../../dev/factories/photos';
import { buildStableId } from '../../../dev/factories/values';
import { admin } from '../../support/admin';

export const CITY = 'Nagpur';
export const POSITION = { latitude: 21.14, longitude: 79.065 };
const GRID_STEP_DEGREES = 0.0025;

const LONGEST_TEXT = {
  title: 'बालकनी और बड़ी छत वाला हवादार कमरा '.repeat(3).slice(0, MAX_TITLE_LENGTH),
  locality: 'Ram Nagar, behind the Laxminarayan Institute of Technology',
  rent: MAX_RENT,
  bedroomCount: 3,
  occupancy: 'shared',
  peoplePerRoom: 3,
  preferredGender: 'female',
};

/** `row` and `column` are grid steps from POSITION. */
const LISTING_GROUPS = [
  { row: 2, column: 1, rent: 14_500, title: 'Sunny room in a 3 BHK with balcony' },
  { row: 8, column: -5, rent: 9000 },
  { row: 9, column: 2, rent: 22_000 },
  { row: -1, column: 5, rent: 11_000 },
  { row: -4, column: -5, ...LONGEST_TEXT },
  { row: 4, column: 6, listingCount: 3 },
  { row: 3, column: -5, listingCount: 12 },
  { row: -20, column: 30, listingCount: MAX_MAP_LISTINGS - 15, publishedAt: Date.now() - 1000 },
];

export async function seedMapListings() {
  const ownerId = buildStableId('map owner');
  const photoKeys = await seedPhotos(admin, ownerId, ['bedroom-1', 'bedroom-3']);
  await Promise.all(
    LISTING_GROUPS.flatMap(({ row, column, listingCount = 1, ...overrides }) =>
      Array.from({ length: listingCount }, (_, index) =>
        seedListing(admin, {
          id: buildStableId(`map listing ${row} ${column} ${index}`),
          ownerId,
          city: CITY,
          locality: 'Dharampeth',
          lat: POSITION.latitude + row * GRID_STEP_DEGREES,
          lng: POSITION.longitude + column * GRID_STEP_DEGREES,
          photos: [photoKeys[index % photoKeys.length]],
          ...overrides,
        }),
      ),
    ),
  );
}
