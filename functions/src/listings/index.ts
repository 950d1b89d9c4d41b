import type { FunctionExports, ServerContext } from '../core/context';

export function createListingFunctions(context: ServerContext): FunctionExports {
  return {};
}
