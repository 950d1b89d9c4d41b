import type { FunctionExports, ServerContext } from '../core/context';

export function createModerationFunctions(context: ServerContext): FunctionExports {
  return {};
}
