import type { CallableName, CallablePayload, CallableResult } from '@barsati/domain';
import { httpsCallableFromURL } from 'firebase/functions';

import type { FirebaseClients } from './clients';
import { REQUEST_TIMEOUT_MS } from './timeout';

export type CallFunction = <Name extends CallableName>(
  name: Name,
  payload: CallablePayload<Name>,
) => Promise<CallableResult<Name>>;

export function createCallFunction({ functions, functionsUrl }: FirebaseClients): CallFunction {
  return async <Name extends CallableName>(name: Name, payload: CallablePayload<Name>) => {
    const callable = httpsCallableFromURL<CallablePayload<Name>, CallableResult<Name>>(
      functions,
      `${functionsUrl}/${name}`,
      { timeout: REQUEST_TIMEOUT_MS },
    );
    return (await callable(payload)).data;
  };
}
