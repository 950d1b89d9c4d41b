import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Illustration, type IllustrationName } from './Illustration';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  /** Action buttons, stacked at full width. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="w-full max-w-[360px] grow items-center justify-center gap-2 self-center px-5 py-8">
      <Illustration name={illustration} />
      <Text role="heading" variant="heading" className="mt-2 text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="muted" className="text-center">
          {message}
        </Text>
      )}
      <View className="mt-3 gap-3 self-stretch">{children}</View>
    </View>
  );
}
