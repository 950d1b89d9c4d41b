import { getRequirementPath, PAGE_SIZE } from '@barsati/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { seedBlock, seedUser } from '../../../dev/factories/documents';
import { admin } from '../../support/admin';
import {
  enterText,
  openTab,
  pressButton,
  pressCheckbox,
  pressLink,
  pressRadio,
  searchLocality,
} from '../../support/interactions';
import { setUpTestApp } from '../../support/testApp';

const app = setUpTestApp();

async function seedSeeker(name: string, overrides = {}, profileOverrides = {}) {
  const user = await seedUser(admin, { name, ...profileOverrides });
  return app.seedRequirement({ userId: user.id, ...overrides });
}

const openFlatmates = (viewerOverrides = {}) =>
  app.launchAsNewUserAt(['Flatmates'], viewerOverrides);

function getCardNames() {
  return screen
    .queryAllByLabelText(/% match · /)
    .map(({ props }) => props.accessibilityLabel.split(' · ')[0]);
}

const waitForCards = (expectedNames: string[]) =>
  waitFor(() => expect(getCardNames()).toEqual(expectedNames));

describe('Flatmates tab', () => {
  test('leaves out own posts, and blocked users in both directions', async () => {
    const viewer = await seedUser(admin);
    await app.seedRequirement({ userId: viewer.id });
    await seedBlock(admin, {
      blockerId: viewer.id,
      blockedId: (await seedSeeker('Blocked')).userId,
    });
    await seedBlock(admin, {
      blockerId: (await seedSeeker('Blocker')).userId,
      blockedId: viewer.id,
    });
    await seedSeeker('Kabir');

    await app.launch(viewer, ['Flatmates']);

    await waitForCards(['Kabir']);
  });

  test('filters by tag, budget and gender together', async () => {
    const matchingFields = { lifestyleTags: ['veg'], gender: 'female', budgetMax: 15_000 };
    await seedSeeker('Ishita', matchingFields);
    await seedSeeker('No tag', { ...matchingFields, lifestyleTags: [] });
    await seedSeeker('Man', { ...matchingFields, gender: 'male' });
    await seedSeeker('Low budget', { ...matchingFields, budgetMax: 9000 });
    await openFlatmates();

    await pressCheckbox('Veg');
    await pressButton('Filters · 1');
    await enterText('Minimum budget', '12k');
    await pressRadio('Woman');
    await pressButton('Apply');

    await waitForCards(['Ishita']);
    await pressButton('Remove From ₹12,000');
    await waitForCards(['Low budget', 'Ishita']);
  });

  test('shares its locality with Listings, and widens an empty search', async () => {
    await seedSeeker('Kabir');
    await openFlatmates();

    await searchLocality('Whitefield');
    await pressButton('Search within 25 km');

    await waitForCards(['Kabir']);
    await openTab('Listings');
    expect(await screen.findByRole('button', { name: 'Search by locality' })).toHaveTextContent(
      /Whitefield· 25 km/,
    );
  });

  test('loads the page after the first', async () => {
    await seedSeeker('Oldest', { publishedAt: 1 });
    const { id: userId } = await seedUser(admin);
    await Promise.all(Array.from({ length: PAGE_SIZE }, () => app.seedRequirement({ userId })));

    await openFlatmates();

    expect(await screen.findByText('Oldest')).toBeOnTheScreen();
  });

  test('invites a viewer to add habits and a budget, and then rescores the cards', async () => {
    await seedSeeker('Kabir', { lifestyleTags: ['veg'] });
    await openFlatmates();
    await screen.findByText('24%');

    await pressButton('Add your habits and budget for better matches');
    await enterText('Maximum budget', '9000');
    await pressCheckbox('Veg');
    await pressButton('Save');

    expect(await screen.findByText('100%')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/for better matches/)).not.toBeOnTheScreen();
  });
});

describe('Requirement Detail', () => {
  test('explains the score and opens Chat', async () => {
    await seedSeeker('Kabir Malhotra', { lifestyleTags: ['veg', 'wfh'] }, { bio: 'I cook.' });
    await openFlatmates({ lifestyleTags: ['veg', 'tidy'], settings: { budgetMax: 9000 } });

    await pressLink(/Kabir Malhotra/);

    expect(await screen.findByText('1 of 3 habits in common')).toBeOnTheScreen();
    expect(screen.getByText('Your budgets overlap')).toBeOnTheScreen();
    expect(screen.getByText('I cook.')).toBeOnTheScreen();
    await pressButton('Chat');
    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });

  test("links to the author's public profile", async () => {
    await seedSeeker('Kabir');
    await openFlatmates();
    await pressLink(/Kabir/);

    await pressLink(/^Posted by Kabir/);

    expect(await screen.findByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
    expect(await screen.findByRole('heading', { name: 'Kabir' })).toBeOnTheScreen();
  });

  test('opens offline from a loaded card', async () => {
    await seedSeeker('Kabir', { note: 'Near the metro' });
    await openFlatmates();
    const card = await screen.findByRole('link', { name: /Kabir/ });

    app.setOffline(true);
    fireEvent.press(card);

    expect(await screen.findByText('Near the metro')).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  test.each([
    ['closed', 'No longer looking for this'],
    ['hidden', 'This post is no longer available'],
  ])('offers no Chat on a post that was %s after the list loaded', async (status, expectedText) => {
    const requirement = await seedSeeker('Kabir');
    await openFlatmates();
    await waitForCards(['Kabir']);
    await admin.firestore.doc(getRequirementPath(requirement.id)).update({ status });

    await pressLink(/Kabir/);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Chat' })).not.toBeOnTheScreen();
  });

  test("names the viewer's own block, and does not reveal the author's", async () => {
    const { userId } = await seedSeeker('Kabir');
    const viewer = await openFlatmates();
    await pressLink(/Kabir/);

    await seedBlock(admin, { blockerId: userId, blockedId: viewer.id });
    expect(await screen.findByText('This post is no longer available')).toBeOnTheScreen();

    await seedBlock(admin, { blockerId: viewer.id, blockedId: userId });
    expect(await screen.findByText('You blocked this person')).toBeOnTheScreen();
  });

  test('warns about a scam in the note, and reports the requirement', async () => {
    const requirement = await seedSeeker('Kabir', {
      note: 'Scan this QR code to receive the advance',
    });
    await openFlatmates();
    await pressLink(/Kabir/);
    await screen.findByText(/Scanning a QR code sends money/);

    await pressButton('Report this post');
    await pressRadio(/Spam/);
    await pressButton('Send report');

    await screen.findByText(/Report sent/);
    const reports = await admin.firestore
      .collection('reports')
      .where('targetId', '==', requirement.id)
      .get();
    expect(reports.docs.map((report) => report.get('targetType'))).toEqual(['requirement']);
  });
});

test('People looking nearby lists those who fit the distance, rent, type and gender', async () => {
  const owner = await seedUser(admin);
  await app.seedListing({
    ownerId: owner.id,
    rent: 12_000,
    propertyType: 'room',
    preferredGender: 'female',
  });
  await seedSeeker('Ishita', { gender: 'female' });
  await seedSeeker('Man', { gender: 'male' });
  await seedSeeker('Low budget', { gender: 'female', budgetMax: 11_999 });
  await seedSeeker('Other type', { gender: 'female', propertyType: 'pg' });
  await seedSeeker('Distant', { gender: 'female', localities: [app.city.whitefield] });
  await app.launch(owner, ['MyListings']);

  await pressButton('People looking nearby');

  await waitForCards(['Ishita']);
});

test('Listing Detail scores its lifestyle preferences and rent with the same formula', async () => {
  await app.seedListing({ title: 'The room', rent: 8000, lifestylePrefs: ['veg', 'wfh'] });
  await app.launchAsNewUser({ lifestyleTags: ['veg', 'tidy'], settings: { budgetMax: 9000 } });

  await pressLink(/^The room/);

  expect(await screen.findByRole('img', { name: '60% match' })).toBeOnTheScreen();
  expect(screen.getByText('Within your budget')).toBeOnTheScreen();
});
