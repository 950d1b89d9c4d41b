import {
  callableInputSchemas,
  type CallableInput,
  type CallableName,
  type CallableResult,
} from '@barsati/domain';
import { onCall, type CallableFunction, type CallableRequest } from 'firebase-functions/https';

import type { ServerContext } from './context';
import { FUNCTION_OPTIONS } from './functionOptions';
import { getActiveProfile } from './profiles';
import { RefusalError } from './refusal';

type Callable<Name extends CallableName> = CallableFunction<unknown, Promise<CallableResult<Name>>>;

function parseInput<Name extends CallableName>(name: Name, data: unknown): CallableInput<Name> {
  const result = callableInputSchemas[name].safeParse(data);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new RefusalError(
    'invalid_input',
    `Invalid ${name} input at "${issue?.path.join('.')}": ${issue?.message}`,
  );
}

export function getCallerId(request: CallableRequest<unknown>): string {
  if (request.auth === undefined)
    throw new RefusalError('not_signed_in', 'The request has no ID token');
  return request.auth.uid;
}

/** A callable that validates its input and leaves every check of the caller to `handler`. */
export function definePublicCallable<Name extends CallableName>(
  name: Name,
  handler: (
    input: CallableInput<Name>,
    request: CallableRequest<unknown>,
  ) => Promise<CallableResult<Name>>,
  secrets: string[] = [],
): Callable<Name> {
  return onCall({ ...FUNCTION_OPTIONS, secrets }, async (request: CallableRequest<unknown>) =>
    handler(parseInput(name, request.data), request),
  );
}

/** A callable for a signed-in account that is neither suspended nor deleted. */
export function defineCallable<Name extends CallableName>(
  context: ServerContext,
  name: Name,
  handler: (
    context: ServerContext,
    userId: string,
    input: CallableInput<Name>,
  ) => Promise<CallableResult<Name>>,
  secrets: string[] = [],
): Callable<Name> {
  return onCall({ ...FUNCTION_OPTIONS, secrets }, async (request: CallableRequest<unknown>) => {
    const userId = getCallerId(request);
    const input = parseInput(name, request.data);
    await getActiveProfile(context.firestore, userId);
    return handler(context, userId, input);
  });
}
