import type { Block } from '@barsati/domain';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { selectUserId } from './session';

const initialState: Block[] = [];

export const blocksSlice = createSlice({
  name: 'blocks',
  initialState,
  reducers: {
    blocksReceived: (_state, { payload: blocks }: PayloadAction<Block[]>) => blocks,
  },
});

export const { blocksReceived } = blocksSlice.actions;
export const selectBlocks = (state: { blocks: Block[] }): Block[] => state.blocks;

/** The users on the other side of a block in either direction. */
export const selectExcludedUserIds = createSelector(
  [selectBlocks, selectUserId],
  (blocks, userId) =>
    blocks.map(({ blockerId, blockedId }) => (blockerId === userId ? blockedId : blockerId)),
);
