import type { FunctionExports, ServerContext } from '../core/context';

export function createChatFunctions(context: ServerContext): FunctionExports {
  return {};
}
