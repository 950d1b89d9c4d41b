import type { FunctionExports, ServerContext } from '../core/context';

export function createPhotoFunctions(context: ServerContext): FunctionExports {
  return {};
}
