import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, EmptyState } from '../../components/ui';
import type { ConversationFilter } from '../../hooks/conversations';

const EMPTY_TEXTS: Record<ConversationFilter, { title: string; message: string }> = {
  all: {
    title: 'Start by messaging a listing',
    message: 'You talk to owners and flatmates directly, with no broker in between.',
  },
  unread: { title: "You're all caught up", message: 'New messages will show here.' },
  ownPosts: {
    title: 'No responses yet',
    message: 'Chats about your listings and requirements will show here.',
  },
};

interface NoChatsProps {
  filter: ConversationFilter;
  onShowAll: () => void;
}

export function NoChats({ filter, onShowAll }: NoChatsProps): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState illustration="chats" {...EMPTY_TEXTS[filter]}>
      {filter === 'all' ? (
        <Button
          label="Browse listings"
          onPress={() => navigation.navigate('Home', { screen: 'Listings' })}
        />
      ) : (
        <Button label="Show all chats" variant="secondary" onPress={onShowAll} />
      )}
    </EmptyState>
  );
}
