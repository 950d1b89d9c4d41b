import { getSettingsPath } from '@barsati/domain';
import * as logger from 'firebase-functions/logger';

import { seedUser } from '../../../dev/factories/documents';
import { sendPush } from '../../../functions/src/notifications/sendPush';
import { setUpTestServer } from '../../support/testServer';
import { getPushes, seedPushUser, updateSettings } from '../support/pushes';
import { expectRefusal } from '../support/refusals';

const token = { platform: 'ios', value: 'a1b2c3' };
const push = {
  title: 'Ananya Rao',
  body: 'Is it available?',
  data: { type: 'message', conversationId: 'listing_a_b' },
  toggle: 'notifyMessages',
};

const server = setUpTestServer();

async function readPushToken(user) {
  return (await server.firestore.doc(getSettingsPath(user.id)).get()).get('pushToken');
}

describe('setPushToken', () => {
  const setPushToken = (user) => server.callAs(user, 'setPushToken', { token });

  test('keeps the token when called twice', async () => {
    const user = await seedUser(server);

    await setPushToken(user);
    await setPushToken(user);

    expect(await readPushToken(user)).toEqual(token);
  });

  test('takes the token from another account', async () => {
    const previousUser = await seedUser(server, { settings: { pushToken: token } });

    await setPushToken(await seedUser(server));

    expect(await readPushToken(previousUser)).toBeNull();
  });

  test('rejects a signed-out caller', async () => {
    await expectRefusal(setPushToken(null), 'not_signed_in');
  });
});

test('removePushToken needs no sign-in, can be retried, and removes only that token', async () => {
  const user = await seedUser(server, { settings: { pushToken: token } });
  const otherUser = await seedPushUser(server);

  await server.callAs(null, 'removePushToken', { token });
  await server.callAs(null, 'removePushToken', { token });

  expect(await readPushToken(user)).toBeNull();
  expect(await readPushToken(otherUser)).toMatchObject({ value: otherUser.id });
});

describe('sendPush', () => {
  test.each([
    ['has no token', { settings: { pushToken: null } }],
    ['has the toggle off', { settings: { notifyMessages: false } }],
    ['is suspended', { suspendedAt: Date.now() }],
  ])('sends nothing to a user who %s', async (_, overrides) => {
    const user = await seedPushUser(server, overrides);

    await sendPush(server, user.id, push);

    expect(server.pushService.sentPushes).toEqual([]);
    expect(logger.error).not.toHaveBeenCalled();
  });

  test('sends while another thread is open', async () => {
    const settings = { openConversationId: 'listing_c_d', openConversationRenewedAt: Date.now() };
    const user = await seedPushUser(server, { settings });

    await sendPush(server, user.id, push);

    expect(getPushes(server, user)).toHaveLength(1);
  });

  test('sends a push with no toggle when every toggle is off', async () => {
    const settings = { notifyMessages: false, notifyResponses: false, notifySearchAlerts: false };
    const user = await seedPushUser(server, { settings });

    await sendPush(server, user.id, { ...push, toggle: undefined });

    expect(getPushes(server, user)).toHaveLength(1);
  });

  test('logs a failure without the text, and keeps the token', async () => {
    const user = await seedUser(server, { settings: { pushToken: token } });
    server.pushService.outcome = 'failure';

    await sendPush(server, user.id, push);

    expect(logger.error).toHaveBeenCalledWith('Push delivery failed', {
      userId: user.id,
      ...push.data,
      reason: 'Error: FakePushService.outcome is "failure"',
    });
    expect(await readPushToken(user)).toEqual(token);
  });

  test('removes an expired token', async () => {
    const user = await seedPushUser(server);
    server.pushService.outcome = 'token_expired';

    await sendPush(server, user.id, push);

    expect(await readPushToken(user)).toBeNull();
  });

  test('keeps a token that replaced the expired one during the send', async () => {
    const user = await seedPushUser(server);
    jest.spyOn(server.pushService, 'send').mockImplementation(async () => {
      await updateSettings(server, user, { pushToken: token });
      return 'token_expired';
    });

    await sendPush(server, user.id, push);

    expect(await readPushToken(user)).toEqual(token);
  });
});
