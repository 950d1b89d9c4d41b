import { isIndianMobileNumber, type CallableInput } from '@barsati/domain';
import * as logger from 'firebase-functions/logger';
import ipaddr from 'ipaddr.js';

import type { ServerContext } from '../core/context';
import { RefusalError } from '../core/refusal';
import { describeError } from '../services/describeError';
import { consumeCodeQuota, releaseCodeQuota, type RateLimitKey } from './codeRateLimits';
import { hashContact, hashIpAddress } from './hashes';
import { generateCode, storeCode } from './signInCodes';

const NETWORK_PREFIX_BYTE_COUNT = 8;

/** One subscriber holds a whole IPv6 /64. An IPv4 address, also an IPv4-mapped one, is kept whole. */
function getNetworkPrefix(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) return ipAddress;
  return ipaddr.process(ipAddress).toByteArray().slice(0, NETWORK_PREFIX_BYTE_COUNT).join('.');
}

/** Reads no account, so the reply is the same for known and unknown contacts. */
export async function requestCode(
  context: ServerContext,
  ipAddress: string | null,
  { contact }: CallableInput<'requestCode'>,
): Promise<void> {
  if (contact.type === 'phone' && !isIndianMobileNumber(contact.value)) {
    throw new RefusalError('sms_unsupported', 'contact is not an Indian mobile number');
  }
  const { firestore, emailSender, smsSender } = context;
  const requestTime = context.getCurrentTime();
  const contactKey: RateLimitKey = { scope: 'contact', hash: hashContact(context, contact.value) };
  // In this order, an IP address over its limit cannot use up the quota of a contact.
  if (ipAddress !== null) {
    const hash = hashIpAddress(context, getNetworkPrefix(ipAddress));
    await consumeCodeQuota(firestore, { scope: 'ipAddress', hash }, requestTime);
  }
  await consumeCodeQuota(firestore, contactKey, requestTime);

  const code = generateCode();
  try {
    await (contact.type === 'email' ? emailSender : smsSender).sendCode(contact.value, code);
  } catch (error) {
    logger.error('Code delivery failed', {
      contactType: contact.type,
      cause: describeError(error),
    });
    await releaseCodeQuota(firestore, contactKey, requestTime);
    throw new RefusalError('code_delivery_failed', `The ${contact.type} sender failed`);
  }
  // Stored after delivery, so that a failure keeps the previous code and its attempt count.
  await storeCode(context, contactKey.hash, code);
}
