import { getConversationId, type PostReference } from '@barsati/domain';
import type { ReactElement } from 'react';

import { useOpenScreen } from '../../hooks/postNavigation';
import { useOwnProfile } from '../../hooks/session';
import { Button } from '../ui';

interface ChatButtonProps {
  post: PostReference;
  className?: string;
}

/** Makes no request, so it works offline. The first message creates the conversation. */
export function ChatButton({ post, className }: ChatButtonProps): ReactElement {
  const openScreen = useOpenScreen();
  const conversationId = getConversationId(post, useOwnProfile().id);
  return (
    <Button
      label="Chat"
      icon="chatbubble-outline"
      className={className}
      onPress={() => openScreen('ChatThread', { conversationId })}
    />
  );
}
