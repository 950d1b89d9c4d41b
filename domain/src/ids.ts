import { z } from 'zod';

// Composite ids join their parts with an underscore, so no part can contain one.
const ID_PATTERN = '[A-Za-z0-9-]{1,64}';
const UUID_PATTERN = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';

export const documentIdSchema = z.string().regex(new RegExp(`^${ID_PATTERN}$`));
/** `{userId}/{uuid}` */
export const photoKeySchema = z.string().regex(new RegExp(`^${ID_PATTERN}/${UUID_PATTERN}$`));
export const conversationIdSchema = z
  .string()
  .regex(new RegExp(`^(?:listing|requirement)_${ID_PATTERN}_${ID_PATTERN}$`));

export const postReferenceSchema = z.object({
  postType: z.enum(['listing', 'requirement']),
  postId: documentIdSchema,
});
export type PostReference = z.infer<typeof postReferenceSchema>;
export type PostType = PostReference['postType'];

export function getConversationId(
  { postType, postId }: PostReference,
  initiatorId: string,
): string {
  return `${postType}_${postId}_${initiatorId}`;
}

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
