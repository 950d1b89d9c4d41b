import {
  DEFAULT_SETTINGS,
  profileSchema,
  settingsSchema,
  type Profile,
  type Settings,
} from '@barsati/domain';
import { all, put, select, type SagaGenerator } from 'typed-redux-saga';

import { centerChanged } from '../slices/search';
import {
  profileReceived,
  selectProfile,
  selectSettings,
  settingsReceived,
  signOutRequested,
} from '../slices/session';
import type { AccountFeature } from './accountFeature';
import { consumeSubscription, forwardSubscription } from './consumeSubscription';
import { persistCache, restoreState, type StoredState } from './storedState';

const storedProfile: StoredState<Profile | null> = {
  key: 'profile',
  schema: profileSchema,
  selectValue: selectProfile,
  createRestoreAction: profileReceived,
};

const storedSettings: StoredState<Settings> = {
  key: 'settings',
  schema: settingsSchema,
  selectValue: selectSettings,
  createRestoreAction: settingsReceived,
};

/** Deleting the account, on this phone or on another, ends the session. */
function* handleProfile(profile: Profile | null): SagaGenerator<void> {
  if (profile === null || profile.deletedAt !== null) {
    yield* put(signOutRequested());
    return;
  }
  const previousProfile = yield* select(selectProfile);
  yield* put(profileReceived(profile));
  if (previousProfile !== null && previousProfile.city !== profile.city)
    yield* put(centerChanged(null));
}

export const profileFeature: AccountFeature = {
  *restore(userId) {
    yield* all([restoreState(userId, storedProfile), restoreState(userId, storedSettings)]);
  },
  *run(userId, { backend }) {
    yield* all([
      persistCache(userId, storedProfile),
      persistCache(userId, storedSettings),
      consumeSubscription(backend.profiles.watchProfile(userId), handleProfile),
      forwardSubscription(backend.profiles.watchSettings(userId), (settings) =>
        settingsReceived(settings ?? DEFAULT_SETTINGS),
      ),
    ]);
  },
};
