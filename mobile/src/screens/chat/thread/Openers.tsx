import type { PostType } from '@barsati/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, Text } from '../../../components/ui';

const OPENERS: Record<PostType, string[]> = {
  listing: ['Is it available?', 'Can I come and see it?', 'Are there any extra charges?'],
  requirement: [
    'Are you still looking?',
    'I have a place that may suit you',
    'Want to look together?',
  ],
};

interface OpenersProps {
  postType: PostType;
  onSend: (body: string) => void;
}

export function Openers({ postType, onSend }: OpenersProps): ReactElement {
  return (
    <View className="items-end gap-0.5 pt-3">
      <Text variant="caption" color="muted" className="mb-1 mr-1">
        Tap one to send it
      </Text>
      {OPENERS[postType].map((opener) => (
        <Chip key={opener} label={opener} onPress={() => onSend(opener)} />
      ))}
    </View>
  );
}
