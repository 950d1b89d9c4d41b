import { PROPERTY_TYPES, type ListingFilters, type PropertyType } from '@barsati/domain';
import type { ReactElement } from 'react';

import { Chip, ChipRow } from '../../components/ui';
import { useSearchActions } from '../../hooks/searchCriteria';
import { describeActiveFilters } from '../../text/activeFilters';
import { PROPERTY_TYPE_LABELS } from '../../text/labels';

interface QuickFiltersProps {
  filters: ListingFilters;
  onOpenFilters: () => void;
}

/** A switch between property types, or the removable filters once any other filter is set. */
export function QuickFilters({ filters, onOpenFilters }: QuickFiltersProps): ReactElement {
  const { changeFilters } = useSearchActions();
  const { propertyTypes } = filters;
  const activeFilters = describeActiveFilters(filters);

  function togglePropertyType(propertyType: PropertyType): void {
    changeFilters({ propertyTypes: propertyTypes.includes(propertyType) ? [] : [propertyType] });
  }

  if (activeFilters.length > propertyTypes.length) {
    return (
      <ChipRow key="active" className="-mx-4">
        {activeFilters.map(({ label, removal }) => (
          <Chip key={label} label={label} isRemovable onPress={() => changeFilters(removal)} />
        ))}
      </ChipRow>
    );
  }
  return (
    <ChipRow key="types" className="-mx-4">
      <Chip
        label="All"
        isSelected={propertyTypes.length === 0}
        onPress={() => changeFilters({ propertyTypes: [] })}
      />
      {PROPERTY_TYPES.map((propertyType) => (
        <Chip
          key={propertyType}
          isSelected={propertyTypes.includes(propertyType)}
          onPress={() => togglePropertyType(propertyType)}
          {...PROPERTY_TYPE_LABELS[propertyType]}
        />
      ))}
      <Chip label="Budget" onPress={onOpenFilters} />
    </ChipRow>
  );
}
