import {
  DEFAULT_SETTINGS,
  getBlockPath,
  getConversationId,
  getConversationPath,
  getListingLocationPath,
  getListingPath,
  getMessagesPath,
  getProfilePath,
  getRequirementPath,
  getSettingsPath,
  summarizeListing,
  summarizeRequirement,
  type Block,
  type Conversation,
  type Listing,
  type Message,
  type PostReference,
  type Profile,
  type Requirement,
  type Settings,
} from '@barsati/domain';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import type { ServerContext } from '../../functions/src/core/context';
import { getUploadRef } from '../../functions/src/photos/uploads';
import { toDocumentData, toListingData, toRequirementData } from './documentData';
import {
  buildListing,
  buildListingInput,
  buildPhotoKey,
  buildProfile,
  buildRequirement,
} from './values';

export type AdminClients = Pick<ServerContext, 'auth' | 'firestore'>;
export type SeededUser = Profile & { email: string };
export type UserOverrides = Partial<SeededUser> & { settings?: Partial<Settings> };

export async function seedUser(
  { auth, firestore }: AdminClients,
  { email = `${randomUUID()}@example.com`, settings, ...overrides }: UserOverrides = {},
): Promise<SeededUser> {
  const profile = buildProfile(overrides);
  await auth.createUser({ uid: profile.id, email });
  await firestore
    .batch()
    .set(firestore.doc(getProfilePath(profile.id)), toDocumentData(profile))
    .set(
      firestore.doc(getSettingsPath(profile.id)),
      toDocumentData({ id: 'settings', ...DEFAULT_SETTINGS, ...settings }),
    )
    .commit();
  return { ...profile, email };
}

/** Records an upload without storing an image, and returns its key. */
export async function seedUpload(
  { firestore }: AdminClients,
  ownerId: string,
  photoKey: string = buildPhotoKey(ownerId),
): Promise<string> {
  await getUploadRef(firestore, photoKey).set({
    photoKey,
    ownerId,
    usedBy: [],
    unusedSince: Timestamp.now(),
    status: 'stored',
  });
  return photoKey;
}

export async function seedListing(
  { firestore }: AdminClients,
  {
    address = buildListingInput().address,
    ...overrides
  }: Partial<Listing> & { address?: string } = {},
): Promise<Listing> {
  const listing = buildListing(overrides);
  const { id, ownerId, lat, lng } = listing;
  const batch = firestore
    .batch()
    .set(firestore.doc(getListingPath(id)), toListingData(listing))
    .set(firestore.doc(getListingLocationPath(id)), { address, lat, lng });
  for (const photoKey of listing.photos) {
    const upload = {
      photoKey,
      ownerId,
      usedBy: FieldValue.arrayUnion(getListingPath(id)),
      unusedSince: null,
      status: 'stored',
    };
    batch.set(getUploadRef(firestore, photoKey), upload, { merge: true });
  }
  await batch.commit();
  return listing;
}

export async function seedRequirement(
  { firestore }: AdminClients,
  overrides: Partial<Requirement> = {},
): Promise<Requirement> {
  const requirement = buildRequirement(overrides);
  await firestore.doc(getRequirementPath(requirement.id)).set(toRequirementData(requirement));
  return requirement;
}

export async function seedConversation(
  { firestore }: AdminClients,
  post: Listing | Requirement,
  initiatorId: string,
  overrides: Partial<Conversation> = {},
): Promise<Conversation> {
  const isListing = 'ownerId' in post;
  const posterId = isListing ? post.ownerId : post.userId;
  const postReference: PostReference = {
    postType: isListing ? 'listing' : 'requirement',
    postId: post.id,
  };
  const conversation: Conversation = {
    ...postReference,
    id: getConversationId(postReference, initiatorId),
    participantA: initiatorId,
    participantB: posterId,
    participantIds: [initiatorId, posterId],
    post: isListing ? summarizeListing(post) : summarizeRequirement(post),
    lastMessage: null,
    lastMessageAt: null,
    lastReadA: null,
    lastReadB: null,
    unreadCountA: 0,
    unreadCountB: 0,
    unreadUserIds: [],
    visit: null,
    createdAt: Date.now(),
    ...overrides,
  };
  await firestore.doc(getConversationPath(conversation.id)).set(toDocumentData(conversation));
  return conversation;
}

/** Writes the message alone. The message trigger, where it runs, updates the conversation. */
export async function seedMessage(
  { firestore }: AdminClients,
  conversationId: string,
  overrides: Partial<Message> & { senderId: string },
): Promise<Message> {
  const message: Message = {
    id: randomUUID(),
    body: 'Is it available?',
    createdAt: Date.now(),
    ...overrides,
  };
  await firestore
    .collection(getMessagesPath(conversationId))
    .doc(message.id)
    .set({ ...toDocumentData(message), clientId: message.id });
  return message;
}

export async function seedBlock({ firestore }: AdminClients, block: Block): Promise<void> {
  await firestore.doc(getBlockPath(block.blockerId, block.blockedId)).set(block);
}
