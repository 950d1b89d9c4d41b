import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, ConfirmationSheet, Text } from '../../../components/ui';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import { useFailedMessageActions, type QueuedMessage } from '../../../hooks/messageQueue';
import { FAILURE_MESSAGES } from '../../../text/failureMessages';
import { MessageBubble } from './MessageBubble';

export function FailedMessage({ message }: { message: QueuedMessage }): ReactElement {
  const { retryMessage, discardMessage } = useFailedMessageActions(message);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const explanation = FAILURE_MESSAGES[message.failureReason ?? 'unknown'];
  useAnnouncement(explanation);

  return (
    <View className="items-end">
      <MessageBubble body={message.body} createdAt={message.createdAt} status="failed" />
      <Text role="alert" variant="caption" color="danger" className="mt-1.5 text-right">
        {explanation}
      </Text>
      <View className="-my-1 -mr-3.5 flex-row">
        <Button
          label="Delete"
          variant="text"
          size="small"
          onPress={() => setIsConfirmingDeletion(true)}
        />
        <Button label="Try again" variant="text" size="small" onPress={retryMessage} />
      </View>
      <ConfirmationSheet
        isOpen={isConfirmingDeletion}
        title="Delete this message?"
        message="It was never sent, and its text will be lost."
        confirmLabel="Delete message"
        onConfirm={discardMessage}
        onClose={() => setIsConfirmingDeletion(false)}
      />
    </View>
  );
}
