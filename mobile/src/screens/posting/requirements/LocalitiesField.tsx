import { MAX_REQUIREMENT_LOCALITIES, snapToGrid, type RequirementInput } from '@barsati/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { LocalitySheet } from '../../../components/search/LocalitySheet';
import { Chip, Field } from '../../../components/ui';
import { useCurrentSearch } from '../../../hooks/searchCriteria';

type PreferredLocality = RequirementInput['localities'][number];

/** The server stores a locality snapped to the grid, whereas the geocoder's is exact. */
function getLocalityKey(locality: PreferredLocality): string {
  const { lat, lng } = snapToGrid(locality);
  return `${locality.name} ${lat} ${lng}`;
}

interface LocalitiesFieldProps {
  value: PreferredLocality[];
  onChange: (localities: PreferredLocality[]) => void;
  error: string | undefined;
}

export function LocalitiesField({ value, onChange, error }: LocalitiesFieldProps): ReactElement {
  const cityName = useCurrentSearch().center.city;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function addLocality({ name, lat, lng }: PreferredLocality): void {
    const locality = { name, lat, lng };
    if (!value.map(getLocalityKey).includes(getLocalityKey(locality)))
      onChange([...value, locality]);
  }

  return (
    <Field
      label="Where do you want to live?"
      hint={`Up to ${MAX_REQUIREMENT_LOCALITIES} localities, colleges or tech parks.`}
      error={error}
    >
      <View className="-my-[3px] flex-row flex-wrap gap-x-2 gap-y-0.5">
        {value.map((locality) => (
          <Chip
            key={getLocalityKey(locality)}
            label={locality.name}
            icon="location-outline"
            isRemovable
            onPress={() => onChange(value.filter((otherLocality) => otherLocality !== locality))}
          />
        ))}
        {value.length < MAX_REQUIREMENT_LOCALITIES && (
          <Chip label="Add locality" icon="add" onPress={() => setIsSheetOpen(true)} />
        )}
      </View>
      <LocalitySheet
        isOpen={isSheetOpen}
        cityName={cityName}
        onSelect={addLocality}
        onClose={() => setIsSheetOpen(false)}
      />
    </Field>
  );
}
