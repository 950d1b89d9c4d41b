import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { isOffline: false, isForeground: true },
  reducers: {
    offlineChanged(state, { payload: isOffline }: PayloadAction<boolean>) {
      state.isOffline = isOffline;
    },
    foregroundChanged(state, { payload: isForeground }: PayloadAction<boolean>) {
      state.isForeground = isForeground;
    },
  },
  selectors: {
    selectIsOffline: (state) => state.isOffline,
    selectIsForeground: (state) => state.isForeground,
  },
});

/** Follows the new Firestore connection after each return to the network or the foreground. */
export const connectionRenewed = createAction('device/connectionRenewed');
export const { offlineChanged, foregroundChanged } = deviceSlice.actions;
export const { selectIsOffline, selectIsForeground } = deviceSlice.selectors;
