import { AMENITIES, CHARGE_TYPES, DAY_MS, HOUR_MS } from '@barsati/domain';
import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { seedBlock, seedListing, seedUser } from '../../../dev/factories/documents';
import { seedPhotos } from '../../../dev/factories/photos';
import { seedSavedListings, seedSavedSearch } from '../../../dev/factories/saved';
import { admin } from '../../support/admin';
import { test, type Phone } from '../support/phone';
import { stallRequests } from '../support/requests';

const CENTER = { name: 'Alkapuri', city: 'Vadodara', lat: 22.31, lng: 73.17 };
const LOCATION = { locality: CENTER.name, city: CENTER.city, lat: CENTER.lat, lng: CENTER.lng };
const COMPARABLE_RENTS = [9500, 11_000, 13_000, 15_000, 15_500, 16_000, 17_000, 18_500, 21_000];

/** For a scenario that depends on the listing's owner, whom a parallel project would overwrite. */
const getProjectListingId = (name: string) => `detail-${name}-${test.info().project.name}`;

async function seedListingWithPhotos(id: string, overrides = {}, posterOverrides = {}) {
  const poster = await seedUser(admin, {
    name: 'Meera Nair',
    city: CENTER.city,
    contactType: 'phone',
    createdAt: Date.now() - 200 * DAY_MS,
    ...posterOverrides,
  });
  const listing = await seedListing(admin, {
    ...LOCATION,
    id,
    ownerId: poster.id,
    photos: await seedPhotos(admin, poster.id, ['bedroom-1', 'living-1', 'kitchen-1', 'study-1']),
    title: 'Sunny room in a 3 BHK with balcony',
    description:
      'East-facing room on the third floor, with a wardrobe and a desk. Two of us live here, and the cook comes every morning.',
    rent: 14_500,
    deposit: 30_000,
    extraCharges: [
      { type: 'maintenance', amount: 1000, frequency: 'monthly' },
      { type: 'cook', amount: 1200, frequency: 'monthly' },
    ],
    furnishing: 'full',
    posterRole: 'resident',
    bedroomCount: 3,
    hasAttachedBathroom: true,
    noticePeriodDays: 30,
    lockInMonths: 3,
    amenities: ['wifi', 'ac', 'washing_machine', 'power_backup'],
    lifestylePrefs: ['veg', 'non_smoker', 'wfh'],
    publishedAt: Date.now() - 2 * HOUR_MS,
    ...overrides,
  });
  return { listing, poster };
}

/** Saved reaches a listing of any status, at a known position. */
async function openFromSaved(phone: Phone, user: { id: string }, listing: { id: string }) {
  await seedSavedListings(admin, user.id, [listing.id]);
  await phone.openTab('Me');
  await phone.press('Saved');
  await phone.press(/\/month/, 'link');
  await phone.waitForText(/confirmed/);
}

/** Moves one touch point along each of `paths`, so two paths make a pinch. */
async function dragHorizontally(page: Page, y: number, paths: { fromX: number; toX: number }[]) {
  const session = await page.context().newCDPSession(page);
  const stepCount = 10;
  const startSeconds = Date.now() / 1000;
  for (let step = 0; step <= stepCount; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      // The carousel pages by velocity, which must not depend on the machine's load.
      timestamp: startSeconds + step / 60,
      touchPoints: paths.map(({ fromX, toX }, id) => ({
        id,
        y,
        x: fromX + ((toX - fromX) * step) / stepCount,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function saveSectionScreenshots(phone: Phone, textByName: Record<string, string>) {
  for (const [name, text] of Object.entries(textByName)) {
    await phone.scrollToText(text);
    await phone.saveScreenshot(name);
  }
}

test('Listing Detail, its photos and Share', async ({ page, phone }) => {
  const publishedAt = Date.now() - 5 * DAY_MS;
  for (const rent of COMPARABLE_RENTS)
    await seedListing(admin, { ...LOCATION, id: `detail-comparable-${rent}`, rent, publishedAt });
  const { listing } = await seedListingWithPhotos('detail-room');
  const user = await phone.signInAsNewUser({ city: CENTER.city, lifestyleTags: ['veg', 'wfh'] });
  await openFromSaved(phone, user, listing);
  await phone.saveScreenshot('detail');

  await dragHorizontally(page, 130, [{ fromX: 280, toX: 40 }]);
  await phone.press('Open photo 2 of 4');
  await phone.saveScreenshot('detail-photo');
  await dragHorizontally(page, 340, [{ fromX: 280, toX: 40 }]);
  await phone.waitForText('3 of 4');
  await dragHorizontally(page, 340, [
    { fromX: 130, toX: 40 },
    { fromX: 190, toX: 280 },
  ]);
  await phone.saveScreenshot('detail-photo-zoomed');
  await phone.press('Close');

  await saveSectionScreenshots(phone, {
    'detail-description': 'About this place',
    'detail-amenities': 'Washing machine',
    'detail-map': 'Where it is',
  });

  await phone.press('Share');
  await phone.saveScreenshot('detail-share');
  await phone.setOffline(true);
  await phone.saveScreenshot('detail-share-offline');
  await phone.press('Close');
  await saveSectionScreenshots(phone, { 'detail-offline': 'These details may have changed' });
});

test('Listing Detail with the longest text', async ({ phone }) => {
  const { listing } = await seedListingWithPhotos(
    'detail-long',
    {
      title: 'मेट्रो के पास हवादार कमरा, बालकनी और खाने के साथ '.repeat(2).slice(0, 80),
      description: 'Pay the token amount by UPI before you visit. शांत इलाका। '
        .repeat(40)
        .slice(0, 2000),
      locality: 'Maharaja Sayajirao University Staff Quarters, behind the Kamati Baug planetarium',
      publishedAt: Date.now() - 3 * DAY_MS,
      rent: 1_000_000,
      deposit: 10_000_000,
      occupancy: 'shared',
      peoplePerRoom: 6,
      furnishing: 'semi',
      preferredGender: 'female',
      amenities: [...AMENITIES],
      extraCharges: CHARGE_TYPES.map((type, index) => ({
        type,
        amount: 1_000_000,
        frequency: index < 3 ? 'one_time' : 'monthly',
      })),
    },
    { name: 'Lakshmi Venkatanarasimha Rajuvaripeta Jr' },
  );
  await openFromSaved(phone, await phone.signInAsNewUser({ city: CENTER.city }), listing);
  await phone.saveScreenshot('detail-long');
  await saveSectionScreenshots(phone, {
    'detail-long-cost': 'Food (one-time)',
    'detail-long-description': 'Read more',
  });
});

test('a filled, blocked and deleted listing', async ({ phone }) => {
  const { listing, poster } = await seedListingWithPhotos(getProjectListingId('filled'), {
    status: 'filled',
    extraCharges: [],
  });
  const user = await phone.signInAsNewUser({ city: CENTER.city });
  await openFromSaved(phone, user, listing);
  await phone.saveScreenshot('detail-filled');

  await seedBlock(admin, { blockerId: poster.id, blockedId: user.id });
  await phone.waitForText('This place is no longer available');
  await phone.saveScreenshot('detail-unavailable');

  await seedBlock(admin, { blockerId: user.id, blockedId: poster.id });
  await phone.waitForText('You blocked');
  await phone.saveScreenshot('detail-blocked');
});

const OWN_LISTING_STATES = {
  unconfirmed: {
    publishedAt: Date.now() - 15 * DAY_MS,
    confirmedAt: Date.now() - 15 * DAY_MS,
    propertyType: 'flat',
    extraCharges: null,
  },
  expired: { status: 'expired', publishedAt: Date.now() - 22 * DAY_MS },
  hidden: { status: 'hidden', hiddenReason: 'broker' },
};

for (const [name, overrides] of Object.entries(OWN_LISTING_STATES)) {
  test(`the owner's ${name} listing`, async ({ phone }) => {
    const { listing, poster } = await seedListingWithPhotos(getProjectListingId(name), overrides);
    await phone.signIn(poster.email);
    await openFromSaved(phone, poster, listing);
    await phone.saveScreenshot(`detail-own-${name}`);
  });
}

test('Saved and search alerts', async ({ page, phone }) => {
  const { listing } = await seedListingWithPhotos('detail-saved', {
    propertyType: 'pg',
    title: 'PG with meals, five minutes from MSU',
    rent: 9500,
  });
  const { listing: filledListing } = await seedListingWithPhotos('detail-saved-filled', {
    status: 'filled',
  });
  const { id: userId } = await phone.signInAsNewUser({ city: CENTER.city });
  await phone.openTab('Me');
  await phone.press('Saved');
  await phone.saveScreenshot('saved-empty');

  await seedSavedListings(admin, userId, [listing.id, randomUUID(), filledListing.id]);
  await seedSavedSearch(admin, {
    userId,
    center: CENTER,
    filters: { propertyTypes: ['room', 'pg'], maxRent: 15_000, amenities: ['wifi'] },
    lastViewedAt: Date.now() - DAY_MS,
  });
  await page.reload();
  await phone.press('Alert me');
  await phone.waitForText('Alert is on');
  await phone.saveScreenshot('saved-alert-created');

  await phone.press('Alert is on. Manage alerts');
  await phone.waitForText(/^\d+ new$/);
  await phone.getText('Alert on.').waitFor({ state: 'hidden' });
  await phone.saveScreenshot('saved');
  await saveSectionScreenshots(phone, { 'saved-unavailable': 'No longer available' });

  await phone.setOffline(true);
  await saveSectionScreenshots(phone, { 'saved-offline': 'Some saved items may be missing' });
  await phone.setOffline(false);
  await phone.press('Remove the alert for Vadodara');
  await phone.waitForText('Alert removed');
  await phone.saveScreenshot('saved-alert-removed');

  await stallRequests(page, '**/Listen/**');
  await page.reload();
  await phone.openTab('Me');
  await phone.press('Saved');
  await phone.saveScreenshot('saved-loading');
  await phone.waitForText("We couldn't load this");
  await phone.saveScreenshot('saved-error');
});
