import { randomUUID } from 'expo-crypto';

import { playLightHaptic } from '../services/haptics';
import {
  messageDiscarded,
  messageQueued,
  selectQueuedMessages,
  type QueuedMessage,
  type ThreadSubject,
} from '../store/slices/messageQueue';
import { composerTextChanged, selectComposerTextsById } from '../store/slices/threads';
import { usePushPermissionRequest } from './push';
import { useOwnProfile } from './session';
import { useAppDispatch, useAppSelector } from './store';

export type { QueuedMessage, ThreadSubject } from '../store/slices/messageQueue';

export function useQueuedMessages(): QueuedMessage[] {
  return useAppSelector(selectQueuedMessages);
}

/** Returns a function that queues a body that `messageBodySchema` has accepted. */
export function useSendMessage(
  conversationId: string,
  subject: ThreadSubject | undefined,
): (body: string) => void {
  const dispatch = useAppDispatch();
  const senderId = useOwnProfile().id;
  const requestPushPermission = usePushPermissionRequest();

  return (body) => {
    const message = { id: randomUUID(), senderId, body, createdAt: Date.now() };
    dispatch(messageQueued({ ...message, conversationId, subject }));
    playLightHaptic();
    requestPushPermission();
  };
}

export function useFailedMessageActions(message: QueuedMessage): {
  retryMessage: () => void;
  discardMessage: () => void;
} {
  const dispatch = useAppDispatch();
  return {
    retryMessage: () => dispatch(messageQueued({ ...message, createdAt: Date.now() })),
    discardMessage: () => dispatch(messageDiscarded(message)),
  };
}

/** The unsent text of a thread's composer, which outlasts the screen and a restart. */
export function useComposerText(conversationId: string): [string, (text: string) => void] {
  const dispatch = useAppDispatch();
  return [
    useAppSelector((state) => selectComposerTextsById(state)[conversationId] ?? ''),
    (text) => dispatch(composerTextChanged({ conversationId, text })),
  ];
}
