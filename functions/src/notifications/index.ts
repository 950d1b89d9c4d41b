import type { FunctionExports, ServerContext } from '../core/context';

export function createNotificationFunctions(context: ServerContext): FunctionExports {
  return {};
}
