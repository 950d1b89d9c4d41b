import { getConversationId, type PostReference } from '@barsati/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useOwnProfile } from '../../hooks/session';
import { Button } from '../ui';

interface ChatButtonProps {
  post: PostReference;
  className?: string;
}

/** Makes no request, so it works offline. The first message creates the conversation. */
export function ChatButton({ post, className }: ChatButtonProps): ReactElement {
  const navigation = useNavigation();
  const conversationId = getConversationId(post, useOwnProfile().id);
  return (
    <Button
      label="Chat"
      icon="chatbubble-outline"
      className={className}
      onPress={() => navigation.navigate('ChatThread', { conversationId })}
    />
  );
}
