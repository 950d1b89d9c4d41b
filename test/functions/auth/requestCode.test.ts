import {
  CODE_RESEND_INTERVAL_MS,
  DAY_MS,
  HOUR_MS,
  MAX_DAILY_CODES_PER_CONTACT,
  MAX_HOURLY_CODES_PER_CONTACT,
  MAX_HOURLY_CODES_PER_IP_ADDRESS,
  MINUTE_MS,
} from '@barsati/domain';
import * as logger from 'firebase-functions/logger';

import { seedUser } from '../../../dev/factories/documents';
import { readAllDocuments } from '../../support/readDocuments';
import { setUpTestServer } from '../../support/testServer';
import { expectRefusal, getCallOutcome } from '../support/refusals';
import { requestSentCode } from '../support/signIn';

const EMAIL = 'seeker@example.com';
const START_TIME = Date.parse('2027-03-01T10:00:00Z');
const server = setUpTestServer();

const requestCode = (contact = EMAIL, forwardedFor = '203.0.113.7') =>
  server.callAs(null, 'requestCode', { contact }, { 'x-forwarded-for': forwardedFor });

beforeEach(() => server.setCurrentTime(START_TIME));

test.each([
  [' Seeker@Example.COM ', 'emailSender', EMAIL],
  ['098765-43210', 'smsSender', '+919876543210'],
])('sends six digits to the normalized form of "%s"', async (contact, senderName, expected) => {
  await requestCode(contact);

  expect(server[senderName].sendCode.mock.calls).toEqual([
    [expected, expect.stringMatching(/^\d{6}$/)],
  ]);
});

test.each(['+44 7911 123456', '011 2301 2345'])('refuses SMS to %s', async (contact) => {
  await expectRefusal(requestCode(contact), 'sms_unsupported');
  expect(server.smsSender.sendCode).not.toHaveBeenCalled();
});

test('gives the same reply for a known and an unknown contact', async () => {
  const user = await seedUser(server);

  expect(await requestCode(user.email)).toEqual(await requestCode(EMAIL));
});

test('stores neither the code, the contact nor the IP address', async () => {
  await requestCode();
  const [, code] = server.emailSender.sendCode.mock.lastCall;

  const storedText = JSON.stringify(await readAllDocuments(server));

  expect(storedText).toContain('codeHash');
  expect(storedText).not.toMatch(new RegExp(`\\b${code}\\b|seeker|203\\.0\\.113`));
});

test.each([
  ['resend', 1, 0, CODE_RESEND_INTERVAL_MS],
  ['hourly', MAX_HOURLY_CODES_PER_CONTACT, MINUTE_MS, HOUR_MS],
  ['daily', MAX_DAILY_CODES_PER_CONTACT, HOUR_MS, DAY_MS],
])('holds the %s limit until its window ends', async (_name, maxCount, intervalMs, windowMs) => {
  for (let index = 0; index < maxCount; index += 1) {
    server.setCurrentTime(START_TIME + index * intervalMs);
    await requestCode();
  }

  server.setCurrentTime(START_TIME + windowMs - 1);
  await expectRefusal(requestCode(), 'code_rate_limited', { retryAfterSeconds: 1 });
  server.setCurrentTime(START_TIME + windowMs);
  await requestCode();

  expect(server.emailSender.sendCode).toHaveBeenCalledTimes(maxCount + 1);
});

test('sends one code for each burst of concurrent requests', async () => {
  // The first burst creates the contact's rate limit document, and the second updates it.
  for (const elapsedMs of [0, CODE_RESEND_INTERVAL_MS]) {
    server.setCurrentTime(START_TIME + elapsedMs);
    const calls = Array.from({ length: 8 }, (_, index) => requestCode(EMAIL, `203.0.113.${index}`));

    const outcomes = await Promise.all(calls.map(getCallOutcome));

    expect(outcomes.sort()).toEqual(['accepted', ...Array(7).fill('code_rate_limited')]);
  }
  expect(server.emailSender.sendCode).toHaveBeenCalledTimes(2);
});

test("limits the last X-Forwarded-For address without using the contact's quota", async () => {
  for (let index = 0; index < MAX_HOURLY_CODES_PER_IP_ADDRESS; index += 1) {
    await requestCode(`user${index}@example.com`, `198.51.100.${index}, 203.0.113.7`);
  }

  await expectRefusal(requestCode(EMAIL, '203.0.113.7'), 'code_rate_limited', {
    retryAfterSeconds: 3600,
  });
  await expect(requestCode(EMAIL, '203.0.113.8')).resolves.toBeUndefined();
});

/** Sends one request, and records it as a whole hour's quota. */
async function exhaustAddressQuota(ipAddress: string) {
  await requestCode('neighbour@example.com', ipAddress);
  const rateLimitRefs = await server.firestore.collection('rateLimits').listDocuments();
  await rateLimitRefs
    .find(({ id }) => id.startsWith('codes_ipAddress_'))
    .update({ requestTimes: Array(MAX_HOURLY_CODES_PER_IP_ADDRESS).fill(START_TIME) });
}

test.each([
  ['an IPv6 /64', '2001:db8:0:1:5::1', '2001:0DB8::1:f:f:f:f', '2001:db8:0:2::1'],
  ['both forms of an IPv4 address', '::ffff:203.0.113.7', '203.0.113.7', '::ffff:203.0.113.8'],
])('applies one limit to %s', async (_name, firstAddress, limitedAddress, otherAddress) => {
  await exhaustAddressQuota(firstAddress);

  await expectRefusal(requestCode(EMAIL, limitedAddress), 'code_rate_limited');
  await expect(requestCode(EMAIL, otherAddress)).resolves.toBeUndefined();
});

test('accepts an X-Forwarded-For entry that is not an IP address', async () => {
  await expect(requestCode(EMAIL, 'unknown')).resolves.toBeUndefined();
});

describe('a failed delivery', () => {
  async function failDelivery() {
    const error = Object.assign(new Error(`550 ${EMAIL} is unknown`), { responseCode: 550 });
    server.emailSender.sendCode.mockRejectedValueOnce(error);
    await expectRefusal(requestCode(), 'code_delivery_failed');
  }

  test('allows an immediate retry', async () => {
    await failDelivery();

    await expect(requestCode()).resolves.toBeUndefined();
  });

  test('keeps the previous code valid', async () => {
    const code = await requestSentCode(server, EMAIL);
    server.setCurrentTime(START_TIME + CODE_RESEND_INTERVAL_MS);
    await failDelivery();

    const result = await server.callAs(null, 'verifyCode', { contact: EMAIL, code });

    expect(result).toEqual({ customToken: expect.any(String) });
  });

  test("logs the provider's status without its message", async () => {
    await failDelivery();

    expect(logger.error).toHaveBeenLastCalledWith('Code delivery failed', {
      contactType: 'email',
      cause: { name: 'Error', responseCode: 550 },
    });
  });
});
