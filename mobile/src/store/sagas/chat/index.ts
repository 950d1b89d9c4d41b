import { all } from 'typed-redux-saga';

import type { AccountFeature } from '../accountFeature';
import { persistCache, restoreState } from '../storedState';
import { watchConversationLists } from './conversationLists';
import { runMessageQueue } from './messageQueue';
import { watchOpenThread } from './openThread';
import { storedComposerTexts, storedConversations, storedQueue, storedThreads } from './storedChat';

export const chatFeature: AccountFeature = {
  *restore(userId) {
    yield* all([
      restoreState(userId, storedQueue),
      restoreState(userId, storedConversations),
      restoreState(userId, storedThreads),
      restoreState(userId, storedComposerTexts),
    ]);
  },
  *run(userId, { backend }) {
    yield* all([
      runMessageQueue(userId, backend),
      persistCache(userId, storedConversations),
      persistCache(userId, storedThreads),
      persistCache(userId, storedComposerTexts),
      watchConversationLists(userId, backend),
      watchOpenThread(userId, backend),
    ]);
  },
};
