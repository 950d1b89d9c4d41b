import * as logger from 'firebase-functions/logger';
import { inspect } from 'node:util';

import { handleMessageCreated } from '../../functions/src/chat/handleMessageCreated';
import { setUpTestServer } from '../support/testServer';
import { buildCallablePayloads } from './support/callablePayloads';
import { PERSONAL_TEXT, seedPopulatedAccount } from './support/populatedAccount';
import { requestSentCode } from './support/signIn';

const LOG_METHODS = ['debug', 'log', 'info', 'warn', 'error'] as const;
const server = setUpTestServer();

afterEach(() => jest.restoreAllMocks());

test('logs and thrown errors hold no code, token, contact or message text', async () => {
  const logSpies = [
    logger.write,
    ...LOG_METHODS.flatMap((method) => [logger[method], jest.spyOn(console, method)]),
  ];
  // The runtime logs an error that a handler throws.
  const thrownErrors = [];
  const recordError = (error) => thrownErrors.push(error);
  const account = await seedPopulatedAccount(server);
  const { user, listingThread } = account;

  const contact = '+919876543210';
  const code = await requestSentCode(server, contact);
  const { customToken } = await server.callAs(null, 'verifyCode', { contact, code });
  server.pushService.outcome = 'failure';
  server.emailSender.sendCode.mockImplementation((emailAddress, emailCode) =>
    Promise.reject(new Error(`Cannot deliver ${emailCode} to ${emailAddress}`)),
  );
  await handleMessageCreated(server, listingThread.id, listingThread.lastMessage.id);
  for (const [name, payload] of Object.entries(buildCallablePayloads(account))) {
    await server.callAs(user, name, PERSONAL_TEXT.message).catch(recordError);
    await server.callAs(user, name, payload).catch(recordError);
  }

  const logCalls = logSpies.flatMap((spy) => jest.mocked(spy).mock.calls);
  const loggedText = inspect([logCalls, thrownErrors], { depth: null, maxArrayLength: null });
  const sensitiveValues = [
    contact,
    customToken,
    'other-push-token',
    ...Object.values(PERSONAL_TEXT),
  ];
  expect(loggedText).toContain('Code delivery failed');
  expect(loggedText).toContain('Push delivery failed');
  expect(sensitiveValues.filter((value) => loggedText.includes(value))).toEqual([]);
  // The word boundaries exclude the same six digits inside a UUID.
  const [, emailCode] = server.emailSender.sendCode.mock.lastCall;
  expect(loggedText).not.toMatch(new RegExp(`\\b(${code}|${emailCode})\\b`));
});
