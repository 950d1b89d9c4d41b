import { blockSchema, type Block } from '@barsati/domain';
import { all } from 'typed-redux-saga';

import { blocksReceived, selectBlocks } from '../slices/blocks';
import type { AccountFeature } from './accountFeature';
import { forwardSubscription } from './consumeSubscription';
import { persistCache, restoreState, type StoredState } from './storedState';

const storedBlocks: StoredState<Block[]> = {
  key: 'blocks',
  schema: blockSchema.array(),
  selectValue: selectBlocks,
  createRestoreAction: blocksReceived,
};

export const blocksFeature: AccountFeature = {
  restore: (userId) => restoreState(userId, storedBlocks),
  *run(userId, { backend }) {
    yield* all([
      persistCache(userId, storedBlocks),
      forwardSubscription(backend.blocks.watchBlocks(userId), blocksReceived),
    ]);
  },
};
