import { DEFAULT_SETTINGS, type Profile, type Settings } from '@barsati/domain';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  /** True until the stored session has been read. */
  isStarting: boolean;
  userId: string | null;
  /** Null until it arrives from storage or from the server. */
  profile: Profile | null;
  settings: Settings;
}

export type SessionStage =
  'starting' | 'signed_out' | 'loading_profile' | 'suspended' | 'profile_setup' | 'ready';

function getSessionStage({ isStarting, userId, profile }: SessionState): SessionStage {
  if (isStarting) return 'starting';
  if (userId === null) return 'signed_out';
  if (profile === null) return 'loading_profile';
  if (profile.suspendedAt !== null) return 'suspended';
  return profile.name === '' ? 'profile_setup' : 'ready';
}

const initialState: SessionState = {
  isStarting: true,
  userId: null,
  profile: null,
  settings: DEFAULT_SETTINGS,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(state, { payload: userId }: PayloadAction<string>) {
      state.isStarting = false;
      state.userId = userId;
    },
    /** The root reducer also resets the other slices of the account. */
    sessionEnded: () => ({ ...initialState, isStarting: false }),
    profileReceived(state, { payload: profile }: PayloadAction<Profile | null>) {
      state.profile = profile;
    },
    settingsReceived(state, { payload: settings }: PayloadAction<Settings>) {
      state.settings = settings;
    },
  },
  selectors: {
    selectSessionStage: getSessionStage,
    selectUserId: (state) => state.userId,
    selectProfile: (state) => state.profile,
    selectSettings: (state) => state.settings,
  },
});

export const signOutRequested = createAction('session/signOutRequested');
export const { sessionStarted, sessionEnded, profileReceived, settingsReceived } =
  sessionSlice.actions;
export const { selectSessionStage, selectUserId, selectProfile, selectSettings } =
  sessionSlice.selectors;
