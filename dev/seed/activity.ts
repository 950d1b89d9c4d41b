import {
  DAY_MS,
  getCalendarDate,
  getInstant,
  getListingPath,
  HOUR_MS,
  LISTING_CONFIRMATION_AGE_MS,
  LISTING_EXPIRY_AGE_MS,
  MINUTE_MS,
  type Conversation,
  type Listing,
} from '@barsati/domain';
import { Timestamp } from 'firebase-admin/firestore';

import {
  seedConversation,
  seedListing,
  seedMessage,
  type AdminClients,
} from '../factories/documents';
import { seedSavedListings, seedSavedSearch } from '../factories/saved';
import { buildStableId } from '../factories/values';
import { TEST_LOGINS } from './users';

const MESSAGE_INTERVAL_MS = 3 * MINUTE_MS;
const { seeker, poster } = TEST_LOGINS;

interface SampleChat {
  listing: Listing;
  initiatorId: string;
  startedAt: number;
  /** The two sides alternate, starting with the initiator. The last message is unread. */
  bodies: string[];
  visit?: Conversation['visit'];
}

export async function writeChat(
  admin: AdminClients,
  { listing, initiatorId, startedAt, bodies, visit = null }: SampleChat,
): Promise<Conversation> {
  const lastReadAt = startedAt + (bodies.length - 2) * MESSAGE_INTERVAL_MS;
  const conversation = await seedConversation(admin, listing, initiatorId, {
    createdAt: startedAt,
    lastReadA: lastReadAt,
    lastReadB: lastReadAt,
    visit,
  });
  for (const [index, body] of bodies.entries()) {
    const senderId = index % 2 === 0 ? initiatorId : listing.ownerId;
    await seedMessage(admin, conversation.id, {
      id: buildStableId(body),
      senderId,
      body,
      createdAt: startedAt + index * MESSAGE_INTERVAL_MS,
    });
  }
  return conversation;
}

/** Gives the test logins chats, visits, saved items and listings to confirm and reopen. */
export async function writeActivity(admin: AdminClients, listings: Listing[]): Promise<void> {
  const [room, pg, flat] = listings.filter((listing) => listing.ownerId === poster.id);
  const otherRoom = listings.find((listing) => listing.ownerId !== poster.id);
  if (!room || !pg || !flat || !otherRoom)
    throw new Error('listings must have three by the poster login and one by another user');

  const currentTime = Date.now();
  const startsAt = getInstant(getCalendarDate(currentTime + 2 * DAY_MS), '11:00');
  await writeChat(admin, {
    listing: room,
    initiatorId: seeker.id,
    startedAt: currentTime - HOUR_MS,
    bodies: [
      'Is it available?',
      'Yes, it is. Would you like to come and see it?',
      'I would. I have suggested a time.',
      '11 works for me. See you then!',
    ],
    visit: {
      id: buildStableId('room visit'),
      proposerId: seeker.id,
      proposedAt: currentTime - 55 * MINUTE_MS,
      startsAt,
      status: 'accepted',
      statusChangedAt: currentTime - 50 * MINUTE_MS,
      unseenByUserId: null,
    },
  });
  await writeChat(admin, {
    listing: otherRoom,
    initiatorId: seeker.id,
    startedAt: currentTime - 5 * HOUR_MS,
    bodies: ['Is there parking for a scooter?', 'Parking is included'],
  });
  await writeChat(admin, {
    listing: pg,
    initiatorId: buildStableId('Nandini Gowda'),
    startedAt: currentTime - 3 * HOUR_MS,
    bodies: ['Is dinner served on Sundays?'],
  });
  await seedSavedListings(admin, seeker.id, [room.id, flat.id, otherRoom.id]);
  await seedSavedSearch(admin, {
    userId: seeker.id,
    center: { name: 'Koramangala', city: 'Bengaluru', lat: 12.935, lng: 77.624 },
    filters: { propertyTypes: ['room'], maxRent: 16_000 },
    lastViewedAt: currentTime - 2 * DAY_MS,
  });

  const publishedAt = Timestamp.fromMillis(currentTime - LISTING_CONFIRMATION_AGE_MS - DAY_MS);
  await admin.firestore
    .doc(getListingPath(flat.id))
    .update({ createdAt: publishedAt, publishedAt, confirmedAt: publishedAt });
  await seedListing(admin, {
    ownerId: poster.id,
    title: 'Garden room for a short stay',
    photos: flat.photos,
    status: 'expired',
    publishedAt: currentTime - LISTING_EXPIRY_AGE_MS - DAY_MS,
  });
}
