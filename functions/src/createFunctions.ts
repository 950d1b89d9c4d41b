import { createAccountFunctions } from './account';
import { createAuthFunctions } from './auth';
import { createChatFunctions } from './chat';
import { createListingFunctions } from './listings';
import { createModerationFunctions } from './moderation';
import { createNotificationFunctions } from './notifications';
import { createPhotoFunctions } from './photos';
import { createRequirementFunctions } from './requirements';
import type { FunctionExports, ServerContext } from './core/context';

export function createFunctions(context: ServerContext): FunctionExports {
  return {
    ...createAccountFunctions(context),
    ...createAuthFunctions(context),
    ...createChatFunctions(context),
    ...createListingFunctions(context),
    ...createModerationFunctions(context),
    ...createNotificationFunctions(context),
    ...createPhotoFunctions(context),
    ...createRequirementFunctions(context),
  };
}
