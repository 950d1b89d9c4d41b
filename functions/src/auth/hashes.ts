import { createHmac } from 'node:crypto';

import type { ServerContext } from '../core/context';

type HmacContext = Pick<ServerContext, 'getHmacSecret'>;

function computeHmac({ getHmacSecret }: HmacContext, text: string): string {
  return createHmac('sha256', getHmacSecret()).update(text).digest('hex');
}

/** Identifies an email address or a phone number in Firestore, which never stores the value. */
export function hashContact(context: HmacContext, contactValue: string): string {
  return computeHmac(context, `contact:${contactValue}`);
}

export function hashCode(context: HmacContext, contactHash: string, code: string): string {
  return computeHmac(context, `code:${contactHash}:${code}`);
}

export function hashIpAddress(context: HmacContext, ipAddress: string): string {
  return computeHmac(context, `ipAddress:${ipAddress}`);
}
