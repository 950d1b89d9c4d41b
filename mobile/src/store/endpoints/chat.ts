import { parseConversationId, type CallablePayload } from '@barsati/domain';

import type { MessageCursor, MessagePage } from '../../api/messages';
import { baseApi, createCallableQueryFn, createQueryFn } from './baseApi';

interface OlderMessagesArgument {
  conversationId: string;
  cursor: MessageCursor;
}

type VisitProposal = CallablePayload<'proposeVisit'> & { isNewConversation: boolean };

export const {
  endpoints: chatEndpoints,
  useFetchOlderMessagesMutation,
  useProposeVisitMutation,
  useSetVisitStatusMutation,
  useReconnectMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    // A mutation, because the threads slice holds the result and the query cache must not.
    fetchOlderMessages: build.mutation<MessagePage, OlderMessagesArgument>({
      queryFn: createQueryFn(({ backend }, { conversationId, cursor }) =>
        backend.messages.fetchOlderMessages(conversationId, cursor),
      ),
    }),
    proposeVisit: build.mutation<void, VisitProposal>({
      queryFn: createQueryFn(async ({ backend }, { isNewConversation, ...payload }) => {
        const { post } = parseConversationId(payload.conversationId);
        if (isNewConversation) await backend.callFunction('startConversation', post);
        await backend.callFunction('proposeVisit', payload);
      }),
    }),
    setVisitStatus: build.mutation({ queryFn: createCallableQueryFn('setVisitStatus') }),
    reconnect: build.mutation<void, void>({
      queryFn: createQueryFn(({ backend }) => backend.reconnect()),
    }),
  }),
});
