import type { FunctionExports, ServerContext } from '../core/context';

export function createAccountFunctions(context: ServerContext): FunctionExports {
  return {};
}
