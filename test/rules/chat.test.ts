import {
  getBlockPath,
  getConversationPath,
  getMessagesPath,
  getProfilePath,
  MAX_MESSAGE_LENGTH,
  trimText,
} from '@barsati/domain';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore/lite';
import { randomUUID } from 'node:crypto';

import { seedBlock, seedConversation, seedMessage } from '../../dev/factories/documents';
import { buildListing } from '../../dev/factories/values';
import { buildMessageData } from './clientDocuments';
import { buildText, getOutcome, setUpRulesProject, type RulesUser } from './rulesProject';

const ROLES = ['initiator', 'poster'] as const;

const project = setUpRulesProject();
let initiator: RulesUser;
let poster: RulesUser;
let conversationId: string;

beforeEach(async () => {
  [initiator, poster] = await Promise.all([project.createUser(), project.createUser()]);
  const listing = buildListing({ ownerId: poster.id });
  conversationId = (await seedConversation(project, listing, initiator.id)).id;
});

/** The user with `role`, then the other participant. */
const getParticipants = (role) =>
  role === 'initiator' ? [initiator, poster] : [poster, initiator];
const getMessageRef = ({ client }, messageId) =>
  doc(client, getMessagesPath(conversationId), messageId);

function trySend(sender: RulesUser, overrides = {}, messageId: string = randomUUID()) {
  const message = { ...buildMessageData(sender.id, messageId), ...overrides };
  return getOutcome(setDoc(getMessageRef(sender, messageId), message));
}

describe('reading', () => {
  test.each([
    ['the conversation', ({ client }) => getDoc(doc(client, getConversationPath(conversationId)))],
    ['its messages', ({ client }) => getDocs(collection(client, getMessagesPath(conversationId)))],
    ['a missing message', (user) => getDoc(getMessageRef(user, 'missing'))],
  ])('the poster reads %s, and an outsider does not', async (_, readAs) => {
    const outsider = await project.createUser();

    expect(await getOutcome(readAs(poster))).toBe('allowed');
    expect(await getOutcome(readAs(outsider))).toBe('denied');
  });
});

describe('sending', () => {
  test('allows both participants and denies an outsider', async () => {
    expect(await trySend(initiator)).toBe('allowed');
    expect(await trySend(poster)).toBe('allowed');
    expect(await trySend(await project.createUser())).toBe('denied');
  });

  test('denies a forged senderId', async () => {
    expect(await trySend(initiator, { senderId: poster.id })).toBe('denied');
    expect(await trySend(poster, { senderId: poster.id })).toBe('allowed');
  });

  test.each([
    ['a forged createdAt', { createdAt: new Date('2020-01-01') }],
    ['a clientId that is not the document id', { clientId: 'another-id' }],
    ['an unknown field', { isRead: true }],
    ['a body that is not text', { body: ['Hello'] }],
    ['an empty body', { body: '' }],
  ])('denies %s', async (_, overrides) => {
    expect(await trySend(initiator, overrides)).toBe('denied');
    expect(await trySend(initiator)).toBe('allowed');
  });

  test('denies a body of all the characters that trimText treats as blank', async () => {
    const blankText = Array.from({ length: 0x10000 }, (_, codeUnit) =>
      String.fromCharCode(codeUnit),
    )
      .filter((character) => trimText(character) === '')
      .join('');

    expect(await trySend(initiator, { body: blankText })).toBe('denied');
    expect(await trySend(initiator, { body: `${blankText}?` })).toBe('allowed');
  });

  test.each(['a', 'कि', '🏠'])('limits a body of %s in UTF-16 units', async (unit) => {
    expect(await trySend(initiator, { body: buildText(unit, MAX_MESSAGE_LENGTH + 1) })).toBe(
      'denied',
    );
    expect(await trySend(initiator, { body: buildText(unit, MAX_MESSAGE_LENGTH) })).toBe('allowed');
  });

  test.each([
    ['an underscore', 'message-1', 'message_1'],
    ['65 characters', 'a'.repeat(64), 'a'.repeat(65)],
  ])('denies a message id with %s', async (_, validId, invalidId) => {
    expect(await trySend(initiator, {}, invalidId)).toBe('denied');
    expect(await trySend(initiator, {}, validId)).toBe('allowed');
  });

  test('denies a message in a missing conversation', async () => {
    await project.firestore.doc(getConversationPath(conversationId)).delete();

    expect(await trySend(initiator)).toBe('denied');
  });

  test.each(ROLES)('denies an edit by the %s', async (role) => {
    const [editor] = getParticipants(role);
    const { id } = await seedMessage(project, conversationId, { senderId: initiator.id });

    expect(await getOutcome(updateDoc(getMessageRef(editor, id), { body: 'Edited' }))).toBe(
      'denied',
    );
  });

  test.each(ROLES)('denies both participants while a block by the %s exists', async (role) => {
    const [blocker, blocked] = getParticipants(role);
    await seedBlock(project, { blockerId: blocker.id, blockedId: blocked.id });

    expect(await trySend(blocked)).toBe('denied');
    expect(await trySend(blocker)).toBe('denied');

    await deleteDoc(doc(blocker.client, getBlockPath(blocker.id, blocked.id)));
    expect(await trySend(blocked)).toBe('allowed');
  });

  describe.each(ROLES)('denies both participants when the profile of the %s', (role) => {
    test.each([
      ['suspended', (profileRef) => profileRef.update({ suspendedAt: new Date() })],
      ['deleted', (profileRef) => profileRef.update({ deletedAt: new Date() })],
      ['missing', (profileRef) => profileRef.delete()],
    ])('is %s', async (_, changeProfile) => {
      const [user] = getParticipants(role);
      await changeProfile(project.firestore.doc(getProfilePath(user.id)));

      expect(await trySend(initiator)).toBe('denied');
      expect(await trySend(poster)).toBe('denied');
    });
  });
});

describe('blocks', () => {
  function tryBlock(blockedId: string, overrides = {}) {
    const blockRef = doc(poster.client, getBlockPath(poster.id, blockedId));
    return getOutcome(setDoc(blockRef, { blockerId: poster.id, blockedId, ...overrides }));
  }

  const tryUnblock = ({ client }) =>
    getOutcome(deleteDoc(doc(client, getBlockPath(poster.id, initiator.id))));

  test.each([
    ['a forged blockerId', { blockerId: 'user-3' }],
    ['a blockedId that is not in the document id', { blockedId: 'user-3' }],
    ['an unknown field', { note: 'Rude' }],
  ])('denies %s', async (_, overrides) => {
    expect(await tryBlock(initiator.id, overrides)).toBe('denied');
    expect(await tryBlock(initiator.id)).toBe('allowed');
  });

  test('denies a self-block', async () => {
    expect(await tryBlock(poster.id)).toBe('denied');
  });

  test('lets only the blocker delete a block, repeatedly', async () => {
    await seedBlock(project, { blockerId: poster.id, blockedId: initiator.id });

    expect(await tryUnblock(initiator)).toBe('denied');
    expect(await tryUnblock(poster)).toBe('allowed');
    expect(await tryUnblock(poster)).toBe('allowed');
  });
});
