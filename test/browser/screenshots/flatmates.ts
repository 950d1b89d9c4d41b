import { getRequirementPath } from '@barsati/domain';

import { seedBlock, seedListing, seedUser } from '../../../dev/factories/documents';
import { seedPhotos } from '../../../dev/factories/photos';
import { admin } from '../../support/admin';
import { test, type Phone } from '../support/phone';
import { stallRequests } from '../support/requests';
import { seedSeekers, VIEWER } from '../support/seedSeekers';

const CITY = { name: 'Visakhapatnam', lat: 17.73, lng: 83.32 };
/** Projects run in parallel, so a scenario that changes a requirement needs a town per project. */
const TOWNS_BY_PROJECT = {
  'light-390': { name: 'Kozhikode', lat: 11.259, lng: 75.78 },
  'dark-390': { name: 'Thrissur', lat: 10.525, lng: 76.214 },
  'light-320': { name: 'Kannur', lat: 11.872, lng: 75.368 },
  'dark-320': { name: 'Palakkad', lat: 10.777, lng: 76.654 },
};

async function openMyListings(phone: Phone) {
  await phone.openTab('Me');
  await phone.press(/^My Listings/);
  await phone.waitForText('1 of 5 active');
}

async function openNearbySeekers(phone: Phone, listingOverrides: object) {
  await seedSeekers(CITY);
  const { name: city, ...coordinates } = CITY;
  const owner = await seedUser(admin, { city });
  await seedListing(admin, {
    ownerId: owner.id,
    photos: await seedPhotos(admin, owner.id, ['bedroom-1']),
    city,
    locality: 'Siripuram',
    ...coordinates,
    ...listingOverrides,
  });
  await phone.signIn(owner.email);
  await openMyListings(phone);
  await phone.press('People looking nearby');
}

test('Flatmates and its filters', async ({ page, phone }) => {
  await seedSeekers(CITY);
  await phone.signInAsNewUser({ ...VIEWER, city: CITY.name });
  await phone.openTab('Flatmates');
  await phone.waitForText('Ishita Sen');
  await phone.saveScreenshot('flatmates');
  await phone.setOffline(true);
  await phone.saveScreenshot('flatmates-offline');
  await phone.setOffline(false);
  await phone.scrollToText('Tara');
  await phone.scrollToText('Maddilapalem');
  await phone.saveScreenshot('flatmates-longest-text');

  await phone.press('Filters');
  await phone.enterText('Maximum budget', '6,000');
  await phone.press('Woman', 'radio');
  await phone.saveScreenshot('flatmates-filters');
  await phone.press('Apply');
  await phone.waitForText('No people match');
  await phone.saveScreenshot('flatmates-empty');

  await stallRequests(page, '**/Listen/**');
  await phone.press('Remove Up to ₹6,000');
  await phone.saveScreenshot('flatmates-loading');
  await phone.waitForText('Try again');
  await phone.saveScreenshot('flatmates-error');
});

test('Requirement Detail', async ({ phone }, { project }) => {
  const town = TOWNS_BY_PROJECT[project.name];
  const [ishita, kabir, , longest] = await seedSeekers(town);
  const viewer = await phone.signInAsNewUser({ ...VIEWER, city: town.name });
  await phone.openTab('Flatmates');
  await phone.press(/^Kabir/, 'link');
  await phone.saveScreenshot('requirement');
  await phone.setOffline(true);
  await phone.saveScreenshot('requirement-offline');
  await phone.setOffline(false);
  await phone.press('Go back');

  await admin.firestore.doc(getRequirementPath(longest.id)).update({ status: 'closed' });
  await phone.scrollToText('Tara');
  await phone.press(/^Venkata/, 'link');
  await phone.waitForText('No longer looking');
  await phone.saveScreenshot('requirement-closed');
  await phone.scrollToText('Scanning a QR code');
  await phone.saveScreenshot('requirement-scam-warning');
  await phone.press('Go back');

  await admin.firestore.doc(getRequirementPath(ishita.id)).update({ status: 'hidden' });
  await phone.scrollToText('Kabir');
  await phone.press(/^Ishita/, 'link');
  await phone.waitForText('no longer available');
  await phone.saveScreenshot('requirement-unavailable');
  await phone.press('Go back');

  await phone.press(/^Kabir/, 'link');
  await seedBlock(admin, { blockerId: viewer.id, blockedId: kabir.userId });
  await phone.waitForText('You blocked');
  await phone.saveScreenshot('requirement-blocked');
});

test('People looking nearby, and the invitation to add habits', async ({ phone }) => {
  await openNearbySeekers(phone, { preferredGender: 'female' });
  await phone.waitForText('Ishita Sen');
  await phone.saveScreenshot('nearby-seekers');
  await phone.setOffline(true);
  await phone.waitForText('Showing people loaded earlier');
  await phone.saveScreenshot('nearby-seekers-offline');
  await phone.setOffline(false);

  await phone.press('Go back');
  await phone.press('Go back');
  await phone.openTab('Flatmates');
  await phone.waitForText('Kabir Malhotra');
  await phone.saveScreenshot('flatmates-invitation');
});

test('People looking nearby with no match, and with no reply', async ({ page, phone }) => {
  await openNearbySeekers(phone, { rent: 45_000 });
  await phone.waitForText('Nobody fits');
  await phone.saveScreenshot('nearby-seekers-empty');

  // The reload clears the cached search result.
  await page.reload();
  await openMyListings(phone);
  await stallRequests(page, '**/Listen/**');
  await phone.press('People looking nearby');
  await phone.saveScreenshot('nearby-seekers-loading');
  await phone.waitForText("We couldn't load this");
  await phone.saveScreenshot('nearby-seekers-error');
});
