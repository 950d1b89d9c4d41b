import { definePublicCallable, getCallerId } from '../core/callables';
import type { FunctionExports, ServerContext } from '../core/context';
import { defineScheduledJob } from '../core/triggers';
import { deleteAccount } from './deleteAccount';
import { processDeletions } from './processDeletions';

export function createAccountFunctions(context: ServerContext): FunctionExports {
  const { hmac, push } = context.secretNames;
  return {
    deleteAccount: definePublicCallable(
      'deleteAccount',
      (_input, request) => deleteAccount(context, getCallerId(request)),
      [...hmac, ...push],
    ),
    processDeletions: defineScheduledJob(context, 'every day 03:00', processDeletions, push),
  };
}
