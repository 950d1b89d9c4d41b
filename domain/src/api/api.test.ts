import { buildPhotoKey } from '../../../dev/factories/values';
import { messageSchema } from '../chat/message';
import { getConversationId } from '../ids';
import { MAX_NOTE_LENGTH } from '../limits';
import { callableInputSchemas } from './callables';
import { getPostPath, parseDocument } from './documents';
import { pushDataSchema } from './push';
import { refusalSchema } from './refusal';
import { getDeployedFunctionsUrl, getPhotoUrl } from './urls';

const UUID = '3f2b8c1e-5d4a-4b6f-9a7c-1e2d3c4b5a69';
const CONVERSATION_ID = getConversationId({ postType: 'listing', postId: UUID }, 'user-1');

const VALID_PAYLOADS = {
  setProfilePhoto: { photoKey: buildPhotoKey('user-1') },
  setListingStatus: { listingId: UUID, status: 'filled' },
  setRequirementStatus: { requirementId: UUID, status: 'closed' },
  startConversation: { postType: 'listing', postId: UUID },
  setVisitStatus: { conversationId: CONVERSATION_ID, visitId: UUID, status: 'accepted' },
  setPushToken: { token: { platform: 'android', value: 'abc:APA91b-x_1' } },
  createReport: { targetType: 'user', targetId: 'user-2', reason: 'spam' },
};

test.each([
  ['setProfilePhoto', 'photoKey', `../${UUID}`],
  ['setListingStatus', 'listingId', 'listing-1'],
  ['setListingStatus', 'status', 'hidden'],
  ['setRequirementStatus', 'status', 'hidden'],
  ['startConversation', 'postId', 'post_1'],
  ['setVisitStatus', 'conversationId', `${CONVERSATION_ID}/messages/1`],
  ['setVisitStatus', 'status', 'proposed'],
  ['setPushToken', 'token', { platform: 'ios', value: '' }],
  ['createReport', 'targetId', 'user-2/private/settings'],
  ['createReport', 'note', 'a'.repeat(MAX_NOTE_LENGTH + 1)],
])('%s rejects an invalid %s', (name, field, invalidValue) => {
  const schema = callableInputSchemas[name];

  expect(schema.safeParse(VALID_PAYLOADS[name]).success).toBe(true);
  expect(schema.safeParse({ ...VALID_PAYLOADS[name], [field]: invalidValue }).success).toBe(false);
});

test('parseDocument takes the id from the snapshot and converts timestamps', () => {
  const data = {
    id: 'stale',
    senderId: 'user-1',
    body: 'Hi',
    createdAt: { seconds: 1, nanoseconds: 0 },
  };

  const message = parseDocument(messageSchema, { id: 'message-1', data: () => data });

  expect(message).toMatchObject({ id: 'message-1', createdAt: 1000 });
});

test.each([
  ['listing', 'listings/post-1'],
  ['requirement', 'requirements/post-1'],
] as const)('getPostPath locates a %s at %s', (postType, expected) => {
  expect(getPostPath({ postType, postId: 'post-1' })).toBe(expected);
});

test('pushDataSchema requires the id that belongs to the type', () => {
  expect(pushDataSchema.safeParse({ type: 'search_alert', listingId: UUID }).success).toBe(true);
  expect(pushDataSchema.safeParse({ type: 'message', listingId: UUID }).success).toBe(false);
});

test('refusalSchema accepts only a known reason', () => {
  expect(refusalSchema.safeParse({ reason: 'code_wrong' }).success).toBe(true);
  expect(refusalSchema.safeParse({ reason: 'unknown' }).success).toBe(false);
});

test('a deployed photo URL names the region, the key and the size', () => {
  expect(getPhotoUrl(getDeployedFunctionsUrl('barsati'), 'user-1/photo', 'card')).toBe(
    'https://asia-south1-barsati.cloudfunctions.net/getPhoto/user-1/photo?size=card',
  );
});
