import { z } from 'zod';

import { codeSchema, contactSchema } from '../account/contact';
import { visitResponseSchema, visitSchema } from '../chat/visit';
import {
  conversationIdSchema,
  documentIdSchema,
  photoKeySchema,
  postReferenceSchema,
} from '../ids';
import { listingInputSchema } from '../listings/listingInput';
import { moderationActionSchema, reportInputSchema } from '../moderation/report';
import { requirementInputSchema } from '../requirements/requirement';
import { pushTokenSchema } from './push';

const listingRequestSchema = z.object({ listingId: z.uuid() });
const requirementRequestSchema = z.object({ requirementId: z.uuid() });
const conversationRequestSchema = z.object({ conversationId: conversationIdSchema });
const visitRequestSchema = conversationRequestSchema.extend({ visitId: z.uuid() });

const inputSchemas = {
  requestCode: z.object({ contact: contactSchema }),
  verifyCode: z.object({ contact: contactSchema, code: codeSchema }),
  setProfilePhoto: z.object({ photoKey: photoKeySchema.nullable() }),
  deleteAccount: z.object({}),

  publishListing: listingRequestSchema.extend({ listing: listingInputSchema }),
  updateListing: listingRequestSchema.extend({ listing: listingInputSchema }),
  setListingStatus: listingRequestSchema.extend({ status: z.enum(['active', 'filled']) }),
  confirmListing: listingRequestSchema,
  deleteListing: listingRequestSchema,

  publishRequirement: requirementRequestSchema.extend({ requirement: requirementInputSchema }),
  updateRequirement: requirementRequestSchema.extend({ requirement: requirementInputSchema }),
  setRequirementStatus: requirementRequestSchema.extend({ status: z.enum(['active', 'closed']) }),

  startConversation: postReferenceSchema,
  markConversationRead: conversationRequestSchema.extend({ lastReadMessageId: documentIdSchema }),
  proposeVisit: visitRequestSchema.extend({ startsAt: z.int() }),
  setVisitStatus: visitRequestSchema.extend({ status: visitResponseSchema }),
  markVisitSeen: visitRequestSchema.extend({ status: visitSchema.shape.status }),

  setPushToken: z.object({ token: pushTokenSchema }),
  removePushToken: z.object({ token: pushTokenSchema }),

  createReport: reportInputSchema,
  resolveReport: z.object({ reportId: documentIdSchema, action: moderationActionSchema }),
};

interface CallableResults {
  verifyCode: { customToken: string };
  startConversation: { conversationId: string };
}

export type CallableName = keyof typeof inputSchemas;
/** What the phone sends. */
export type CallablePayload<Name extends CallableName> = z.input<(typeof inputSchemas)[Name]>;
/** What the handler receives after validation. */
export type CallableInput<Name extends CallableName> = z.output<(typeof inputSchemas)[Name]>;
export type CallableResult<Name extends CallableName> = Name extends keyof CallableResults
  ? CallableResults[Name]
  : void;

export const callableInputSchemas: { [Name in CallableName]: z.ZodType<CallableInput<Name>> } =
  inputSchemas;
