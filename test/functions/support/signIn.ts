import { CODE_RESEND_INTERVAL_MS } from '@barsati/domain';

import { findProfile } from '../../../functions/src/core/profiles';

/** Requests a code through the callable and returns the one that the sender received. */
export async function requestSentCode(server, contact: string): Promise<string> {
  await server.callAs(null, 'requestCode', { contact });
  const sender = contact.includes('@') ? server.emailSender : server.smsSender;
  return sender.sendCode.mock.lastCall[1];
}

/** Advances the clock by the resend interval, signs in, and returns the token's profile. */
export async function signIn(server, contact: string) {
  server.setCurrentTime(server.getCurrentTime() + CODE_RESEND_INTERVAL_MS);
  const code = await requestSentCode(server, contact);
  const { customToken } = await server.callAs(null, 'verifyCode', { contact, code });
  const { uid } = JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url').toString());
  return findProfile(server.firestore, uid);
}
