import { all } from 'typed-redux-saga';

import type { AccountFeature } from '../accountFeature';
import { runAndLogError } from '../runAndLogError';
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
      // An error in either of these must not stop the queue.
      runAndLogError('Watching the conversation lists', () =>
        watchConversationLists(userId, backend),
      ),
      runAndLogError('Watching the open thread', () => watchOpenThread(userId, backend)),
    ]);
  },
};
