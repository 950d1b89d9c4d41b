import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useCurrentSearch, useSearchActions } from '../../hooks/searchCriteria';
import { describeActiveFilters } from '../../text/activeFilters';
import { Icon, IconButton, PressableArea, Text } from '../ui';
import { LocalitySheet } from './LocalitySheet';

const VARIANTS = {
  list: {
    fieldClass: 'rounded-button bg-fill',
    buttonProps: { variant: 'primary', shape: 'square' },
  },
  map: {
    fieldClass: 'rounded-full border border-border bg-surface shadow-floating',
    buttonProps: { variant: 'floating', shape: 'round' },
  },
} as const;

interface SearchBarProps {
  /** The map searches its viewport, so it shows no radius. */
  variant: keyof typeof VARIANTS;
  onOpenFilters: () => void;
}

export function SearchBar({ variant, onOpenFilters }: SearchBarProps): ReactElement {
  const { center, radiusKm, filters } = useCurrentSearch();
  const { setCenter } = useSearchActions();
  const [isLocalitySheetOpen, setIsLocalitySheetOpen] = useState(false);
  const { fieldClass, buttonProps } = VARIANTS[variant];

  return (
    <View className="flex-row items-center gap-2">
      <PressableArea
        role="button"
        label="Search by locality"
        aria-valuetext={center.name}
        onPress={() => setIsLocalitySheetOpen(true)}
        className={`min-h-13 flex-1 flex-row items-center gap-1.5 pl-3.5 pr-2.5 ${fieldClass}`}
      >
        <Icon name="search-outline" color="muted" />
        <Text variant="label" numberOfLines={1} className="shrink">
          {center.name}
        </Text>
        {variant === 'list' && (
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3} className="shrink-0">
            · {radiusKm} km
          </Text>
        )}
      </PressableArea>
      <IconButton
        icon="options-outline"
        label="Filters"
        size="large"
        badge={describeActiveFilters(filters).length}
        onPress={onOpenFilters}
        {...buttonProps}
      />
      <LocalitySheet
        isOpen={isLocalitySheetOpen}
        cityName={center.city}
        onSelect={setCenter}
        onClose={() => setIsLocalitySheetOpen(false)}
      />
    </View>
  );
}
