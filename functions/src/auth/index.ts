import type { FunctionExports, ServerContext } from '../core/context';

export function createAuthFunctions(context: ServerContext): FunctionExports {
  return {};
}
