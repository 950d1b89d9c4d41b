import type { FunctionExports, ServerContext } from '../core/context';

export function createRequirementFunctions(context: ServerContext): FunctionExports {
  return {};
}
