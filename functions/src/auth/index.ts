import type { CallableRequest } from 'firebase-functions/https';

import { definePublicCallable } from '../core/callables';
import type { FunctionExports, ServerContext } from '../core/context';
import { requestCode } from './requestCode';
import { verifyCode } from './verifyCode';

/** Google's front end appends the last entry. The caller controls the others and `rawRequest.ip`. */
function getIpAddress({ rawRequest }: CallableRequest<unknown>): string | null {
  return rawRequest.headers['x-forwarded-for']?.toString().split(',').at(-1)?.trim() ?? null;
}

export function createAuthFunctions(context: ServerContext): FunctionExports {
  const { hmac, codeSenders, push } = context.secretNames;
  return {
    requestCode: definePublicCallable(
      'requestCode',
      (input, request) => requestCode(context, getIpAddress(request), input),
      [...hmac, ...codeSenders],
    ),
    // Finishing an interrupted deletion cancels visits, which sends pushes.
    verifyCode: definePublicCallable('verifyCode', (input) => verifyCode(context, input), [
      ...hmac,
      ...push,
    ]),
  };
}
