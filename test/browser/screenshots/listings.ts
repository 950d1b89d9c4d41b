import { MAX_RENT, MAX_TITLE_LENGTH } from '@barsati/domain';

import { seedListing } from '../../../dev/factories/documents';
import { buildStableId } from '../../../dev/factories/values';
import { admin } from '../../support/admin';
import { test } from '../support/phone';
import { stallRequests } from '../support/requests';

test('Listings, locality search and filters', async ({ page, phone }) => {
  await phone.signInAsNewUser();
  await phone.press('Search by locality');
  await phone.saveScreenshot('locality-search');
  await phone.enterText('Search localities', 'zzzzqq');
  await phone.saveScreenshot('locality-search-empty');
  await phone.enterText('Search localities', 'कोरमंगला');
  await phone.saveScreenshot('locality-search-non-latin');
  await phone.enterText('Search localities', 'kora');
  await phone.press('Koramangala');
  await phone.waitForText('Newest first');
  await phone.saveScreenshot('listings');

  await page.mouse.wheel(0, 500);
  await phone.saveScreenshot('listings-scrolled');
  await page.mouse.wheel(0, -500);

  await phone.setOffline(true);
  await phone.saveScreenshot('listings-offline');
  await phone.press('PG');
  await phone.saveScreenshot('listings-offline-empty');
  await phone.press('All');
  await phone.setOffline(false);

  await phone.press('Filters');
  await phone.press('Flat', 'checkbox');
  await phone.enterText('Maximum rent', '6,000');
  await phone.saveScreenshot('filters');
  await phone.press('AC', 'checkbox');
  await phone.press('Women', 'radio');
  await phone.scrollToText('Available by');
  await phone.saveScreenshot('filters-scrolled');
  await phone.press('Apply');
  await phone.waitForText('No places match');
  await phone.saveScreenshot('listings-empty');

  await stallRequests(page, '**/Listen/**');
  await phone.press('Search within 10 km');
  await phone.saveScreenshot('listings-loading');
  await phone.waitForText('Try again');
  await phone.saveScreenshot('listings-error');
});

test('the longest card text, the longest name and a broken photo', async ({ phone }) => {
  await seedListing(admin, {
    id: buildStableId('longest card'),
    title: 'बालकनी और बड़ी छत वाला हवादार कमरा '.repeat(3).slice(0, MAX_TITLE_LENGTH),
    locality: 'Summer Hill, behind the Himachal Pradesh University library',
    city: 'Shimla',
    lat: 31.11,
    lng: 77.14,
    rent: MAX_RENT,
    occupancy: 'shared',
    peoplePerRoom: 3,
    preferredGender: 'female',
    extraCharges: [{ type: 'food', amount: MAX_RENT, frequency: 'monthly' }],
  });
  await phone.signInAsNewUser({ name: 'Venkatanarasimharajuvaripeta Subramaniam', city: 'Shimla' });
  await phone.waitForText('Photo unavailable');
  await phone.saveScreenshot('listings-longest-text');

  await phone.press(/^बालकनी/, 'link');
  await phone.waitForText('Where it is');
  await phone.waitForText('Photo unavailable');
  await phone.saveScreenshot('detail-broken-photo');
  await phone.press('Open photo 1 of 1');
  await phone.waitForText('Photo unavailable');
  await phone.saveScreenshot('detail-photo-viewer-broken');
  await phone.press('Close');
  await phone.press('Go back');

  await phone.openTab('Me');
  await phone.waitForText('0 of 5');
  await phone.saveScreenshot('me-longest-name');
});
