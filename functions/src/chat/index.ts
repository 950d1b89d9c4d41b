import { blockSchema, getPostPath, parseDocument, type PostType } from '@barsati/domain';
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/firestore';

import { defineCallable } from '../core/callables';
import type { FunctionExports, ServerContext } from '../core/context';
import { buildTriggerOptions, defineScheduledJob } from '../core/triggers';
import { cancelVisitsOnBlock } from './cancelVisits';
import { handleMessageCreated } from './handleMessageCreated';
import { markConversationRead } from './markConversationRead';
import { markVisitSeen } from './markVisitSeen';
import { proposeVisit } from './proposeVisit';
import { sendVisitReminders } from './sendVisitReminders';
import { setVisitStatus } from './setVisitStatus';
import { startConversation } from './startConversation';
import { syncPostSummaries } from './syncPostSummaries';

function defineSummaryTrigger(context: ServerContext, postType: PostType): unknown {
  const options = buildTriggerOptions(getPostPath({ postType, postId: '{postId}' }));
  return onDocumentWritten(options, async ({ data: change }) => {
    if (change === undefined) return;
    await syncPostSummaries(context, { postType, postId: change.after.id }, change);
  });
}

export function createChatFunctions(context: ServerContext): FunctionExports {
  const pushSecrets = context.secretNames.push;
  return {
    startConversation: defineCallable(context, 'startConversation', startConversation),
    markConversationRead: defineCallable(context, 'markConversationRead', markConversationRead),
    proposeVisit: defineCallable(context, 'proposeVisit', proposeVisit, pushSecrets),
    setVisitStatus: defineCallable(context, 'setVisitStatus', setVisitStatus, pushSecrets),
    markVisitSeen: defineCallable(context, 'markVisitSeen', markVisitSeen),

    handleMessageCreated: onDocumentCreated(
      buildTriggerOptions('conversations/{conversationId}/messages/{messageId}', pushSecrets),
      ({ params }) => handleMessageCreated(context, params.conversationId, params.messageId),
    ),
    syncListingSummaries: defineSummaryTrigger(context, 'listing'),
    syncRequirementSummaries: defineSummaryTrigger(context, 'requirement'),
    cancelVisitsOnBlock: onDocumentCreated(
      buildTriggerOptions('blocks/{blockId}', pushSecrets),
      async ({ data: snapshot }) => {
        if (snapshot === undefined) return;
        const block = parseDocument(blockSchema, snapshot);
        await cancelVisitsOnBlock(context, block, snapshot.createTime.toMillis());
      },
    ),

    sendVisitReminders: defineScheduledJob(context, '*/5 * * * *', sendVisitReminders, pushSecrets),
  };
}
