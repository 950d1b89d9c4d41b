import {
  getBudgetFilterFields,
  LIFESTYLE_TAGS,
  removeOppositeTags,
  type LifestyleTag,
  type RequirementFilters,
} from '@barsati/domain';
import { useState, type ReactElement } from 'react';

import { Chip, ChipRow } from '../../components/ui';
import { useOwnProfile } from '../../hooks/session';
import { formatBudgetLimits } from '../../text/activeFilters';
import { GENDER_LABELS, LIFESTYLE_TAG_LABELS } from '../../text/labels';
import { countActiveFilters } from './countActiveFilters';
import { FlatmateFiltersSheet } from './FlatmateFiltersSheet';

interface FlatmateFiltersProps {
  filters: RequirementFilters;
  onChange: (filters: RequirementFilters) => void;
}

/** The viewer's own tags come first, and a chip keeps its position when it is selected. */
export function FlatmateFilters({ filters, onChange }: FlatmateFiltersProps): ReactElement {
  const ownTags = useOwnProfile().lifestyleTags;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { tags, budget, gender } = filters;
  const filterCount = countActiveFilters(filters);
  const { budgetMin, budgetMax } = getBudgetFilterFields(budget);
  const budgetLabel = formatBudgetLimits(budgetMin, budgetMax);

  function toggleTag(pressedTag: LifestyleTag): void {
    const nextTags = tags.includes(pressedTag)
      ? tags.filter((tag) => tag !== pressedTag)
      : removeOppositeTags([...tags, pressedTag]);
    onChange({ ...filters, tags: nextTags });
  }

  return (
    <>
      <ChipRow className="mb-1">
        <Chip
          label={filterCount === 0 ? 'Filters' : `Filters · ${filterCount}`}
          icon="options-outline"
          onPress={() => setIsSheetOpen(true)}
        />
        {budgetLabel !== null && (
          <Chip
            label={budgetLabel}
            isRemovable
            onPress={() => onChange({ ...filters, budget: null })}
          />
        )}
        {gender !== null && (
          <Chip
            label={GENDER_LABELS[gender].label}
            isRemovable
            onPress={() => onChange({ ...filters, gender: null })}
          />
        )}
        {[...new Set([...ownTags, ...LIFESTYLE_TAGS])].map((tag) => (
          <Chip
            key={tag}
            role="checkbox"
            isSelected={tags.includes(tag)}
            onPress={() => toggleTag(tag)}
            {...LIFESTYLE_TAG_LABELS[tag]}
          />
        ))}
      </ChipRow>
      <FlatmateFiltersSheet
        isOpen={isSheetOpen}
        filters={filters}
        onChange={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
