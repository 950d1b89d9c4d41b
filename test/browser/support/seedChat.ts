import { DAY_MS, getInstant, MINUTE_MS } from '@barsati/domain';
import { format } from 'date-fns/format';
import { nextSaturday } from 'date-fns/nextSaturday';
import { randomUUID } from 'node:crypto';

import {
  seedConversation,
  seedListing,
  seedMessage,
  seedUser,
} from '../../../dev/factories/documents';
import { seedPhotos } from '../../../dev/factories/photos';
import { buildRequirement } from '../../../dev/factories/values';
import { admin } from '../../support/admin';

/** Keeps these listings out of every scenario's search results. */
const UNSEARCHED_COORDINATES = { lat: 23.25, lng: 69.67 };

/** Each message is [sender, body], one minute after the one before it. Returns the other user. */
export async function seedChat(
  user,
  { name, profile = {}, photo, listing = {}, ageMs = 0, messages, visit = null },
) {
  const owner = await seedUser(admin, { name, ...profile });
  const post = photo
    ? await seedListing(admin, {
        ...UNSEARCHED_COORDINATES,
        ownerId: owner.id,
        photos: await seedPhotos(admin, owner.id, [photo]),
        ...listing,
      })
    : buildRequirement({ userId: owner.id, propertyType: 'room' });
  const startTime = Date.now() - ageMs - messages.length * MINUTE_MS;
  const senderIds = { user: user.id, owner: owner.id };
  const { id } = await seedConversation(admin, post, user.id, {
    lastReadB: startTime,
    visit: visit && {
      id: randomUUID(),
      proposerId: senderIds[visit.proposer],
      proposedAt: startTime + 1.5 * MINUTE_MS,
      startsAt: getInstant(format(nextSaturday(Date.now() + DAY_MS), 'yyyy-MM-dd'), '11:00'),
      status: visit.status,
      statusChangedAt: null,
      unseenByUserId: visit.isUnseen ? user.id : null,
    },
  });
  for (const [index, [sender, body]] of messages.entries())
    await seedMessage(admin, id, {
      senderId: senderIds[sender],
      body,
      createdAt: startTime + index * MINUTE_MS,
    });
  return owner;
}
