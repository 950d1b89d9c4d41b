import { onDocumentUpdated } from 'firebase-functions/firestore';

import { defineCallable } from '../core/callables';
import type { FunctionExports, ServerContext } from '../core/context';
import { buildTriggerOptions, defineScheduledJob } from '../core/triggers';
import { closeOverdueRequirements } from './closeOverdueRequirements';
import { publishRequirement } from './publishRequirement';
import { setRequirementStatus } from './setRequirementStatus';
import { syncRequirementGender } from './syncRequirementGender';
import { updateRequirement } from './updateRequirement';

export function createRequirementFunctions(context: ServerContext): FunctionExports {
  return {
    publishRequirement: defineCallable(context, 'publishRequirement', publishRequirement),
    updateRequirement: defineCallable(context, 'updateRequirement', updateRequirement),
    setRequirementStatus: defineCallable(context, 'setRequirementStatus', setRequirementStatus),
    closeOverdueRequirements: defineScheduledJob(
      context,
      'every day 00:10',
      closeOverdueRequirements,
    ),
    syncRequirementGender: onDocumentUpdated(
      buildTriggerOptions('profiles/{userId}'),
      ({ data: change }) => change && syncRequirementGender(context, change),
    ),
  };
}
