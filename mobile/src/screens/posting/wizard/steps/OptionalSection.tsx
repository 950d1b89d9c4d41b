import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, PressableArea, Text } from '../../../../components/ui';

interface OptionalSectionProps {
  /** Names the fields inside. */
  summary: string;
  isInitiallyExpanded: boolean;
  children: ReactNode;
}

export function OptionalSection({
  summary,
  isInitiallyExpanded,
  children,
}: OptionalSectionProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <View className="gap-4 border-t border-border pt-3">
      <PressableArea
        role="button"
        label="More details (optional)"
        accessibilityHint={summary}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="flex-row items-center gap-3"
      >
        <View className="flex-1">
          <Text variant="label" color="primary">
            More details (optional)
          </Text>
          <Text variant="caption" color="muted">
            {summary}
          </Text>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="primary" />
      </PressableArea>
      {isExpanded && children}
    </View>
  );
}
