import { listingSchema, parseDocument } from '@barsati/domain';
import { onDocumentWritten } from 'firebase-functions/firestore';

import { defineCallable } from '../core/callables';
import type { FunctionExports, ServerContext } from '../core/context';
import { buildTriggerOptions } from '../core/triggers';
import { createReport } from './createReport';
import { flagBrokerage } from './flagBrokerage';
import { resolveReport } from './resolveReport';

export function createModerationFunctions(context: ServerContext): FunctionExports {
  const pushSecrets = context.secretNames.push;
  return {
    createReport: defineCallable(context, 'createReport', createReport),
    resolveReport: defineCallable(context, 'resolveReport', resolveReport, pushSecrets),
    flagBrokerage: onDocumentWritten(
      buildTriggerOptions('listings/{listingId}'),
      async ({ data: change }) => {
        if (!change?.after.exists) return;
        await flagBrokerage(context, parseDocument(listingSchema, change.after));
      },
    ),
  };
}
