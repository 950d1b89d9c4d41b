import { DAY_MS, type CallableName, type CallablePayload } from '@barsati/domain';
import { randomUUID } from 'node:crypto';

import { buildListingInput, buildRequirementInput } from '../../../dev/factories/values';
import { PERSONAL_TEXT } from './populatedAccount';

type CallablePayloads = { [Name in CallableName]: CallablePayload<Name> };

/** A payload of each callable, valid for the user of `seedPopulatedAccount`. */
export function buildCallablePayloads(account): CallablePayloads {
  const { user, listing, otherListing, requirement, listingThread, reportByUser } = account;
  const listingInput = buildListingInput({
    photos: listing.photos,
    address: PERSONAL_TEXT.address,
  });
  const requirementInput = buildRequirementInput({ note: PERSONAL_TEXT.requirementNote });
  const conversationId = listingThread.id;
  const token = { platform: 'ios', value: PERSONAL_TEXT.pushToken } as const;

  return {
    requestCode: { contact: user.email },
    verifyCode: { contact: user.email, code: '123456' },
    setProfilePhoto: { photoKey: account.photoKeys[0] },
    publishListing: { listingId: listing.id, listing: listingInput },
    updateListing: { listingId: listing.id, listing: listingInput },
    confirmListing: { listingId: listing.id },
    setListingStatus: { listingId: listing.id, status: 'filled' },
    publishRequirement: { requirementId: requirement.id, requirement: requirementInput },
    updateRequirement: { requirementId: requirement.id, requirement: requirementInput },
    setRequirementStatus: { requirementId: requirement.id, status: 'closed' },
    startConversation: { postType: 'listing', postId: otherListing.id },
    markConversationRead: { conversationId, lastReadMessageId: listingThread.lastMessage.id },
    markVisitSeen: { conversationId, visitId: listingThread.visit.id, status: 'proposed' },
    setVisitStatus: { conversationId, visitId: listingThread.visit.id, status: 'accepted' },
    proposeVisit: { conversationId, visitId: randomUUID(), startsAt: Date.now() + DAY_MS },
    setPushToken: { token },
    removePushToken: { token },
    createReport: {
      targetType: 'user',
      targetId: account.otherUser.id,
      reason: 'spam',
      note: '',
      conversationId,
    },
    resolveReport: { reportId: reportByUser.id, action: 'dismiss' },
    deleteListing: { listingId: listing.id },
    deleteAccount: {},
  };
}
