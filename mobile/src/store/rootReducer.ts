import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';

import { baseApi } from './endpoints/baseApi';
import { blocksSlice } from './slices/blocks';
import { conversationsSlice } from './slices/conversations';
import { deviceSlice } from './slices/device';
import { draftSlice } from './slices/draft';
import { messageQueueSlice } from './slices/messageQueue';
import { requirementDraftSlice } from './slices/requirementDraft';
import { savedListingsSlice } from './slices/savedListings';
import { searchSlice } from './slices/search';
import { sessionEnded, sessionSlice } from './slices/session';
import { threadsSlice } from './slices/threads';

const combinedReducer = combineSlices(
  baseApi,
  blocksSlice,
  conversationsSlice,
  deviceSlice,
  draftSlice,
  messageQueueSlice,
  requirementDraftSlice,
  savedListingsSlice,
  searchSlice,
  sessionSlice,
  threadsSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

/** The end of a session resets everything except the device's status. */
export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  return combinedReducer(sessionEnded.match(action) ? { device: state?.device } : state, action);
}
