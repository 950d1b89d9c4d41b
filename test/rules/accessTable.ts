import {
  getBlockPath,
  getConversationPath,
  getListingLocationPath,
  getListingPath,
  getMessagesPath,
  getProfilePath,
  getRequirementPath,
  getSavedListingPath,
  getSavedSearchPath,
  getSettingsPath,
  DEFAULT_SETTINGS,
} from '@barsati/domain';
import {
  serverTimestamp,
  where,
  type DocumentData,
  type QueryConstraint,
} from 'firebase/firestore/lite';
import { randomUUID } from 'node:crypto';

import { seedConversation, seedListing, type AdminClients } from '../../dev/factories/documents';
import { buildListing, buildRequirement } from '../../dev/factories/values';
import { buildMessageData, buildSavedListingData, buildSavedSearchData } from './clientDocuments';

export type Operation = 'get' | 'list' | 'create' | 'update' | 'delete';

export interface Fixture {
  path: string;
  /** A valid document. The default is the document that is stored at `path`. */
  data?: DocumentData;
  /** A valid update. The default is `data`. */
  changes?: DocumentData;
  /** Restricts the list to the owner's documents. */
  filters?: QueryConstraint[];
}

export interface AccessRow {
  name: string;
  createFixture: (ownerId: string, admin: AdminClients) => Fixture | Promise<Fixture>;
  /** The allowed operations of each caller. An absent caller has none. */
  access: Partial<Record<'owner' | 'other' | 'moderator' | 'suspended' | 'deleted', Operation[]>>;
}

const READ: Operation[] = ['get', 'list'];
const READ_WRITE: Operation[] = [...READ, 'create', 'update', 'delete'];
const OWNER_READS = { owner: READ, suspended: READ, deleted: READ };
const OWNER_WRITES = { ...OWNER_READS, owner: READ_WRITE };

const SERVER_ONLY_COLLECTIONS = [
  'contactLinks',
  'deletedListings',
  'deletions',
  'images',
  'rateLimits',
  'signInCodes',
  'suspendedContacts',
  'uploads',
  'unknownCollection',
];

function getPostAccess(status: string): AccessRow['access'] {
  const access = { ...OWNER_READS, moderator: READ };
  return status === 'hidden' ? access : { ...access, other: ['get'] };
}

export const ACCESS_TABLE: AccessRow[] = [
  {
    name: 'profiles',
    createFixture: (ownerId) => ({ path: getProfilePath(ownerId), changes: { name: 'Meera' } }),
    access: {
      owner: ['get', 'update'],
      other: ['get'],
      moderator: ['get'],
      suspended: ['get'],
      deleted: ['get'],
    },
  },
  {
    name: 'private settings',
    createFixture: (ownerId) => ({
      path: getSettingsPath(ownerId),
      data: DEFAULT_SETTINGS,
      changes: { notifyMessages: false },
    }),
    access: { owner: ['get', 'update'], suspended: ['get'], deleted: ['get'] },
  },
  {
    name: 'an unknown private document of a profile',
    createFixture: (ownerId) => ({
      path: `${getProfilePath(ownerId)}/private/unknown`,
      data: DEFAULT_SETTINGS,
    }),
    access: {},
  },
  ...(['active', 'filled', 'expired', 'hidden'] as const).map((status) => ({
    name: `${status} listings`,
    createFixture: (ownerId: string) => ({
      path: getListingPath(randomUUID()),
      data: buildListing({ ownerId, status }),
      filters: [where('ownerId', '==', ownerId)],
    }),
    access: getPostAccess(status),
  })),
  {
    name: 'the private location of a listing',
    createFixture: async (ownerId, admin) => {
      const listing = await seedListing(admin, { ownerId });
      return { path: getListingLocationPath(listing.id) };
    },
    access: { owner: ['get'], suspended: ['get'], deleted: ['get'] },
  },
  {
    name: 'the push receipts of a listing',
    createFixture: async (ownerId, admin) => {
      const { id } = await seedListing(admin, { ownerId });
      return { path: `${getListingPath(id)}/pushReceipts/${ownerId}`, data: { ownerId } };
    },
    access: {},
  },
  ...(['active', 'closed', 'hidden'] as const).map((status) => ({
    name: `${status} requirements`,
    createFixture: (userId: string) => ({
      path: getRequirementPath(randomUUID()),
      data: buildRequirement({ userId, status }),
      filters: [where('userId', '==', userId)],
    }),
    access: getPostAccess(status),
  })),
  {
    name: 'conversations',
    createFixture: async (ownerId, admin) => {
      const { id, ...data } = await seedConversation(admin, buildListing(), ownerId);
      return {
        path: getConversationPath(id),
        data,
        filters: [where('participantIds', 'array-contains', ownerId)],
      };
    },
    access: OWNER_READS,
  },
  {
    name: 'messages',
    createFixture: async (ownerId, admin) => {
      const listing = buildListing();
      await admin.firestore.doc(getProfilePath(listing.ownerId)).set({ name: 'Meera' });
      const { id } = await seedConversation(admin, listing, ownerId);
      return {
        path: `${getMessagesPath(id)}/message-1`,
        data: buildMessageData(ownerId, 'message-1'),
      };
    },
    access: { ...OWNER_READS, owner: [...READ, 'create'] },
  },
  {
    name: 'the push receipts of a conversation',
    createFixture: async (ownerId, admin) => {
      const { id } = await seedConversation(admin, buildListing(), ownerId);
      return { path: `${getConversationPath(id)}/pushReceipts/message-1`, data: { ownerId } };
    },
    access: {},
  },
  {
    name: 'blocks',
    createFixture: (blockerId) => ({
      path: getBlockPath(blockerId, 'user-2'),
      data: { blockerId, blockedId: 'user-2' },
      filters: [where('blockerId', '==', blockerId)],
    }),
    access: OWNER_WRITES,
  },
  {
    name: 'savedListings',
    createFixture: (userId) => ({
      path: getSavedListingPath(userId, 'listing-1'),
      data: buildSavedListingData(userId, 'listing-1'),
      filters: [where('userId', '==', userId)],
    }),
    access: OWNER_WRITES,
  },
  {
    name: 'savedSearches',
    createFixture: (userId) => ({
      path: getSavedSearchPath(userId, 0),
      data: buildSavedSearchData(userId),
      changes: { lastViewedAt: serverTimestamp() },
      filters: [where('userId', '==', userId)],
    }),
    access: OWNER_WRITES,
  },
  {
    name: 'reports',
    createFixture: (reporterId) => ({
      path: `reports/${randomUUID()}`,
      data: { reporterId, status: 'open' },
      filters: [where('reporterId', '==', reporterId)],
    }),
    access: { moderator: READ },
  },
  ...SERVER_ONLY_COLLECTIONS.map((name) => ({
    name,
    createFixture: (ownerId: string) => ({
      path: `${name}/${ownerId}`,
      data: { ownerId },
      filters: [where('ownerId', '==', ownerId)],
    }),
    access: {},
  })),
];
