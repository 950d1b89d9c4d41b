import { useState, type ReactElement } from 'react';

import { SectionCard } from '../../../components/SectionCard';
import { Button, Text } from '../../../components/ui';

const COLLAPSED_LINE_COUNT = 6;
/** More characters than COLLAPSED_LINE_COUNT lines hold on the widest phone. */
const COLLAPSIBLE_LENGTH = 400;

export function DescriptionSection({ description }: { description: string }): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  if (description === '') return null;
  const isCollapsed = !isExpanded && description.length > COLLAPSIBLE_LENGTH;

  return (
    <SectionCard title="About this place">
      <Text color="muted" numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
        {description}
      </Text>
      {isCollapsed && (
        <Button
          label="Read more"
          variant="text"
          size="small"
          onPress={() => setIsExpanded(true)}
          className="-my-2 -ml-3.5 self-start"
        />
      )}
    </SectionCard>
  );
}
