import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Illustration, type IllustrationName } from './Illustration';
import { Text } from './Text';

/** In a shorter window, the full-size layout would push the first action out of view. */
const MIN_FULL_SIZE_WINDOW_HEIGHT = 700;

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
  const isCompact = useWindowDimensions().height < MIN_FULL_SIZE_WINDOW_HEIGHT;
  return (
    <View
      className={`w-full max-w-[360px] grow items-center justify-center gap-2 self-center ${isCompact ? 'py-4' : 'px-5 py-8'}`}
    >
      <Illustration name={illustration} size={isCompact ? 96 : 160} />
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
