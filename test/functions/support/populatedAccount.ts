import { getProfilePath, getSavedListingPath, getSavedSearchPath } from '@barsati/domain';
import { randomUUID } from 'node:crypto';

import {
  seedBlock,
  seedConversation,
  seedListing,
  seedMessage,
  seedRequirement,
  seedUpload,
  seedUser,
} from '../../../dev/factories/documents';
import { buildVisit } from './conversations';
import { storeImages } from './photos';
import { submitReport } from './reports';

/** Each value is unique, so a scan for it finds only the user's data and copies of it. */
export const PERSONAL_TEXT = {
  name: 'Zubeida Quraishi',
  email: 'zubeida@example.com',
  bio: 'I restore harmoniums',
  pushToken: 'zubeida-push-token',
  address: '77 Jacaranda Lane',
  title: 'Terrace room with a swing',
  description: 'The neighbours keep parrots',
  requirementNote: 'I need space for a piano',
  requirementLocality: 'Cooke Town',
  searchLocality: 'Richards Town',
  message: 'My gate is the green one',
  reportNote: 'He asked for my Aadhaar',
};

/** A thread with a message of `otherUser`, then an unread message of `user`. */
async function seedUnreadThread(server, post, initiator, user, otherUser) {
  const lastMessage = { id: randomUUID(), senderId: user.id, body: PERSONAL_TEXT.message };
  const conversation = await seedConversation(server, post, initiator.id, {
    lastMessage,
    lastMessageAt: 2000,
    [initiator === user ? 'unreadCountB' : 'unreadCountA']: 1,
    unreadUserIds: [otherUser.id],
    visit: buildVisit(otherUser.id),
  });
  await seedMessage(server, conversation.id, {
    senderId: otherUser.id,
    body: 'Hello',
    createdAt: 1000,
  });
  await seedMessage(server, conversation.id, { ...lastMessage, createdAt: 2000 });
  return conversation;
}

/** Seeds a user who has data in every collection, and another user who shares threads with them. */
export async function seedPopulatedAccount(server) {
  const { firestore } = server;
  const { name, email, bio, address, title, description } = PERSONAL_TEXT;
  const settings = { pushToken: { platform: 'ios', value: PERSONAL_TEXT.pushToken } } as const;
  const [user, otherUser] = await Promise.all([
    seedUser(server, { name, email, bio, gender: 'female', settings }),
    seedUser(server, { settings: { pushToken: { platform: 'ios', value: 'other-push-token' } } }),
  ]);
  const [listing, otherListing, requirement, photoKey] = await Promise.all([
    seedListing(server, { ownerId: user.id, address, title, description }),
    seedListing(server, { ownerId: otherUser.id }),
    seedRequirement(server, {
      userId: user.id,
      note: PERSONAL_TEXT.requirementNote,
      localities: [{ name: PERSONAL_TEXT.requirementLocality, lat: 13, lng: 77.62 }],
    }),
    seedUpload(server, user.id),
    seedBlock(server, { blockerId: user.id, blockedId: randomUUID() }),
    seedBlock(server, { blockerId: randomUUID(), blockedId: user.id }),
  ]);
  const photoKeys = [photoKey, ...listing.photos];
  const [listingThread, initiatedThread] = await Promise.all([
    seedUnreadThread(server, listing, otherUser, user, otherUser),
    seedUnreadThread(server, otherListing, user, user, otherUser),
    seedConversation(server, requirement, otherUser.id),
    storeImages(server, photoKeys),
    firestore
      .batch()
      .update(firestore.doc(getProfilePath(user.id)), { photoKey })
      .set(firestore.doc(getSavedListingPath(user.id, otherListing.id)), {
        userId: user.id,
        listingId: otherListing.id,
      })
      .set(firestore.doc(getSavedSearchPath(user.id, 0)), {
        userId: user.id,
        center: { name: PERSONAL_TEXT.searchLocality },
      })
      .commit(),
  ]);
  const conversationId = listingThread.id;
  const reportOnUser = await submitReport(server, otherUser, user, { conversationId, note: name });
  await submitReport(server, otherUser, listing, { note: address });
  const reportByUser = await submitReport(server, user, otherUser, {
    conversationId,
    note: PERSONAL_TEXT.reportNote,
  });

  return {
    user,
    otherUser,
    listing,
    otherListing,
    requirement,
    photoKeys,
    listingThread,
    initiatedThread,
    reportOnUser,
    reportByUser,
  };
}
