import { documentIdSchema, postReferenceSchema, type PostReference } from '../ids';

interface ConversationIdParts {
  post: PostReference;
  initiatorId: string;
}

/** The inverse of `getConversationId`. */
export function parseConversationId(conversationId: string): ConversationIdParts {
  const [postType, postId, initiatorId] = conversationId.split('_');
  return {
    post: postReferenceSchema.parse({ postType, postId }),
    initiatorId: documentIdSchema.parse(initiatorId),
  };
}
