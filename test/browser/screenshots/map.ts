import { MAX_MAP_LISTINGS, MAX_RENT, MAX_TITLE_LENGTH } from '@barsati/domain';

import { seedListing } from '../../../dev/factories/documents';
import { seedPhotos } from '../../../dev/factories/photos';
import { buildStableId } from '../../../dev/factories/values';
import { admin } from '../../support/admin';
import { test, type Phone } from '../support/phone';
import { stallRequests } from '../support/requests';

const CITY = 'Nagpur';
const POSITION = { latitude: 21.14, longitude: 79.065 };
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

async function seedMapListings() {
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

async function openMap(phone: Phone) {
  await phone.signInAsNewUser({ city: CITY });
  await phone.openTab('Map');
  await phone.waitForText('Zoom in for more');
}

const waitForReply = (phone: Phone) =>
  phone.getText('Finding places').waitFor({ state: 'hidden', timeout: 40_000 });

async function zoomMap({ page }: Phone, wheelDelta: number) {
  await page.mouse.move(4, 300);
  await page.mouse.wheel(0, wheelDelta);
}

test.beforeAll(seedMapListings);

test('Map pins, cards and request states', async ({ page, context, phone }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(POSITION);
  await openMap(phone);
  await phone.saveScreenshot('map-truncated');

  await phone.press('Use my location');
  await phone.press(/^₹14,500/);
  await waitForReply(phone);
  await phone.saveScreenshot('map');
  await phone.press('3 places');
  await phone.saveScreenshot('map-same-point');
  await page.mouse.click(4, 200);
  await phone.press(/^₹10,00,000/);
  await phone.saveScreenshot('map-longest-text');

  await phone.press('Filters');
  await phone.press('PG', 'checkbox');
  await phone.press('Apply');
  await phone.waitForText('Nothing here fits');
  await phone.saveScreenshot('map-empty');
  await phone.getText('Clear filters').click();

  await phone.setOffline(true);
  await phone.saveScreenshot('map-offline');
  await phone.setOffline(false);

  await zoomMap(phone, 4000);
  await phone.waitForText('Zoom in to see places');
  await phone.saveScreenshot('map-too-wide');

  await stallRequests(page, '**/Listen/**');
  await phone.press('Zoom in');
  await phone.waitForText('Finding places');
  await phone.saveScreenshot('map-loading');
  await waitForReply(phone);
  await phone.saveScreenshot('map-error');
});

test('Map location states', async ({ page, context, phone }) => {
  await context.grantPermissions([]);
  await openMap(phone);
  await phone.press('Use my location');
  await phone.waitForText('Location not shared');
  await phone.saveScreenshot('map-location-denied');

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 51.5, longitude: -0.12 });
  await phone.press('Use my location');
  await phone.waitForText('outside India');
  await phone.saveScreenshot('map-location-outside-india');
  await phone.getText('outside India').waitFor({ state: 'hidden' });

  await page.evaluate(() => {
    navigator.geolocation.getCurrentPosition = (_onPosition, onError) =>
      addEventListener('positiontimeout', () =>
        onError({ code: GeolocationPositionError.TIMEOUT }),
      );
  });
  await phone.press('Use my location');
  await phone.saveScreenshot('map-location-busy');
  await page.evaluate(() => dispatchEvent(new Event('positiontimeout')));
  await phone.waitForText("We couldn't find your location");
  await phone.saveScreenshot('map-location-timed-out');
});

test('Map with location permanently denied', async ({ page, context, phone }) => {
  await context.grantPermissions([]);
  await phone.signInAsNewUser({ city: CITY });
  await phone.waitForText(/^Hi, /);
  await page.goto('/?locationPermission=blocked');
  await phone.openTab('Map');
  await phone.waitForText('Zoom in for more');
  await phone.press('Use my location');
  await phone.waitForText('Location access is off');
  await phone.saveScreenshot('map-location-permanently-denied');
});
