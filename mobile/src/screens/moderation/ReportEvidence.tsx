import type { Report } from '@barsati/domain';
import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner, Button, Text } from '../../components/ui';
import { formatAge, formatCount, joinDetails } from '../../text/formats';

const PREVIEW_MESSAGE_COUNT = 3;
const PREVIEW_LINE_COUNT = 3;
const MAX_UNCOLLAPSED_TEXT_LENGTH = 200;

/** The copy that the server made when the report was opened or repeated. */
export function ReportEvidence({ report }: { report: Report }): ReactElement {
  const { title, text, matchedPhrases, messages } = report.evidence;
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [report.id]);
  const hasLongText = text.length > MAX_UNCOLLAPSED_TEXT_LENGTH;
  const hasOlderMessages = messages.length > PREVIEW_MESSAGE_COUNT;
  const visibleMessages = isExpanded ? messages : messages.slice(-PREVIEW_MESSAGE_COUNT);
  const expandLabel = hasOlderMessages
    ? `Show all ${formatCount(messages.length, 'message')}`
    : 'Show the full text';

  return (
    <View className="gap-2 rounded-photo bg-background p-3">
      <View className="gap-0.5">
        <Text variant="label">{title || 'Erased with the account'}</Text>
        {text !== '' && (
          <Text
            variant="caption"
            color="muted"
            numberOfLines={hasLongText && !isExpanded ? PREVIEW_LINE_COUNT : undefined}
          >
            {text}
          </Text>
        )}
      </View>
      {matchedPhrases.map((phrase) => (
        <Banner key={phrase} icon="search-outline" title="Matched" message={`“${phrase}”`} />
      ))}
      {visibleMessages.map(({ id, senderId, body, createdAt }) => {
        const isFromTarget = senderId === report.targetUserId;
        const senderClass = isFromTarget ? 'self-start bg-surface' : 'self-end bg-primary-soft';
        return (
          <View
            key={id}
            accessible
            className={`max-w-[90%] rounded-input px-3 py-2 ${senderClass}`}
          >
            <Text variant="micro" color="muted">
              {joinDetails([isFromTarget ? 'Reported user' : 'Reporter', formatAge(createdAt)])}
            </Text>
            <Text variant="caption">{body}</Text>
          </View>
        );
      })}
      {(hasLongText || hasOlderMessages) && (
        <Button
          label={isExpanded ? 'Show less' : expandLabel}
          variant="text"
          size="small"
          className="-my-2"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}
