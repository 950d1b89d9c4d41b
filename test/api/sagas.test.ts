import { DEFAULT_SETTINGS, toDraftValues } from '@barsati/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { seedListing, seedUser } from '../../dev/factories/documents';
import { buildListingInput } from '../../dev/factories/values';
import { listingEndpoints } from '../../mobile/src/store/endpoints/listings';
import { pushPromptRequested } from '../../mobile/src/store/sagas/push';
import { connectionRenewed } from '../../mobile/src/store/slices/device';
import { draftChanged, submissionRequested } from '../../mobile/src/store/slices/draft';
import { selectSessionStage, selectSettings } from '../../mobile/src/store/slices/session';
import { setUpTestServer } from '../support/testServer';
import { startHeadlessPhone } from './headlessPhone';

let phone;
let user;

// Registered first, so that the clients stop before setUpTestServer clears their project.
afterEach(async () => {
  await phone.kill();
  await AsyncStorage.clear();
});
const server = setUpTestServer();

beforeEach(async () => {
  user = await seedUser(server);
  phone = await startHeadlessPhone(server, user);
  await phone.waitForState(
    (state) => selectSessionStage(state) === 'ready' && selectSettings(state) !== DEFAULT_SETTINGS,
  );
});

describe('the stored draft of a published listing', () => {
  const { confirmListing, getOwnListings, setListingStatus } = listingEndpoints;
  const waitForDraftRemoval = () =>
    waitFor(async () => expect(await AsyncStorage.getItem(`v1/${user.id}/draft`)).toBe('null'));

  async function seedListingWithDraft(overrides = {}) {
    const listing = await seedListing(server, { ownerId: user.id, ...overrides });
    const values = toDraftValues(listing, null);
    phone.dispatch(draftChanged({ listingId: listing.id, step: 'photos', values }));
    return listing;
  }

  test.each([
    ['a status change', ({ id }) => setListingStatus.initiate({ listingId: id, status: 'filled' })],
    ['a confirmation', ({ id }) => confirmListing.initiate({ listingId: id })],
    [
      'an edit',
      ({ id, photos }) =>
        submissionRequested({
          mode: 'update',
          listingId: id,
          listing: buildListingInput({ photos }),
        }),
    ],
  ])('is removed by %s', async (_description, createAction) => {
    const listing = await seedListingWithDraft();

    phone.dispatch(createAction(listing));

    await waitForDraftRemoval();
  });

  test('is removed when own listings show the listing as not active', async () => {
    await seedListingWithDraft({ status: 'filled' });

    phone.dispatch(getOwnListings.initiate());

    await waitForDraftRemoval();
  });
});

describe('push registration', () => {
  const waitForToken = ({ value }) =>
    phone.waitForState((state) => selectSettings(state).pushToken?.value === value);

  test("replaces another phone's token that arrives after a return to the foreground", async () => {
    const otherToken = { platform: 'android', value: 'other-phone-token' };
    phone.dispatch(pushPromptRequested());
    await waitForToken(phone.pushService.state.token);

    phone.dispatch(connectionRenewed());
    await Promise.all([
      waitForToken(otherToken),
      server.callAs(user, 'setPushToken', { token: otherToken }),
    ]);

    await waitForToken(phone.pushService.state.token);
  });

  test('is not repeated before the settings listener delivers it', async () => {
    const callSpy = jest.spyOn(phone.getBackend(), 'callFunction').mockResolvedValue(undefined);
    const registerSpy = jest.spyOn(phone.pushService, 'register');
    phone.dispatch(pushPromptRequested());
    await waitFor(() => expect(callSpy).toHaveBeenCalled());
    registerSpy.mockClear();

    phone.dispatch(connectionRenewed());
    phone.dispatch(connectionRenewed());

    // Syncs are serial, so the start of the second marks the end of the first.
    await waitFor(() => expect(registerSpy).toHaveBeenCalledTimes(2));
    expect(callSpy).toHaveBeenCalledTimes(1);
  });
});
