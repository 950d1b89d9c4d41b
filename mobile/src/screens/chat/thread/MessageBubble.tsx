import { setStringAsync } from 'expo-clipboard';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, Text, useToast } from '../../../components/ui';
import { formatTime } from '../../../text/formats';
import type { MessageStatus } from './timeline';

const OWN_BUBBLE = {
  bubbleClass: 'self-end rounded-br-md bg-primary',
  bodyColor: 'on-primary',
  detailColor: 'on-primary',
} as const;

const APPEARANCES = {
  received: {
    label: 'Received',
    icon: null,
    bubbleClass: 'self-start rounded-bl-md bg-surface',
    bodyColor: 'foreground',
    detailColor: 'muted',
  },
  sending: { ...OWN_BUBBLE, label: 'Sending', icon: 'time-outline' },
  sent: { ...OWN_BUBBLE, label: 'Sent', icon: 'checkmark' },
  read: { ...OWN_BUBBLE, label: 'Read', icon: 'checkmark-done' },
  failed: {
    label: 'Not sent',
    icon: 'alert-circle',
    bubbleClass: 'self-end rounded-br-md bg-danger-soft',
    bodyColor: 'foreground',
    detailColor: 'danger',
  },
} as const;

interface MessageBubbleProps {
  body: string;
  createdAt: number;
  status: MessageStatus;
}

/** Takes primitive props, because each snapshot of the listener parses its messages again. */
export const MessageBubble = memo(function MessageBubble({
  body,
  createdAt,
  status,
}: MessageBubbleProps): ReactElement {
  const showToast = useToast();
  const { label, icon, bubbleClass, bodyColor, detailColor } = APPEARANCES[status];
  const time = formatTime(createdAt);

  async function copyMessage(): Promise<void> {
    await setStringAsync(body);
    showToast({ message: 'Message copied' });
  }

  return (
    <Pressable
      role="article"
      aria-label={`${label}: ${body}, ${time}`}
      accessibilityActions={[{ name: 'longpress', label: 'Copy' }]}
      onAccessibilityAction={copyMessage}
      onLongPress={copyMessage}
      className={`max-w-[82%] rounded-[20px] px-3.5 py-2 active:opacity-80 ${bubbleClass}`}
    >
      <Text color={bodyColor}>{body}</Text>
      <View className="flex-row items-center justify-end gap-1">
        <Text variant="micro" color={detailColor}>
          {status === 'sending' || status === 'failed' ? label : time}
        </Text>
        {icon && <Icon name={icon} color={detailColor} size={15} />}
      </View>
    </Pressable>
  );
});
