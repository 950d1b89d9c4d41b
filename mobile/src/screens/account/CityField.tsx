import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { NoPlaceResults } from '../../components/search/NoPlaceResults';
import { SearchInput } from '../../components/search/SearchInput';
import { MenuRow, SelectField, Sheet } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';

function CitySearch({ onSelect }: { onSelect: (cityName: string) => void }): ReactElement {
  const { geocoder } = useServices();
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDeferredValue(typedQuery).trim();
  const cities = useMemo(() => geocoder.searchCities(query), [geocoder, query]);

  function selectFirstCity(): void {
    if (query !== '' && cities[0] !== undefined) onSelect(cities[0].name);
  }

  return (
    <>
      <SearchInput
        label="Search cities"
        placeholder="City or town"
        value={typedQuery}
        onChangeText={setTypedQuery}
        onSubmitEditing={selectFirstCity}
      />
      <View>
        {cities.map(({ name, state }) => (
          <MenuRow
            key={name}
            icon="location-outline"
            label={name}
            description={state}
            hasChevron={false}
            onPress={() => onSelect(name)}
          />
        ))}
      </View>
      {cities.length === 0 && (
        <NoPlaceResults
          query={query}
          title="We don't know that city"
          message="Check the spelling, or choose the nearest town."
        />
      )}
    </>
  );
}

interface CityFieldProps {
  value: string;
  onChange: (cityName: string) => void;
  error?: string;
}

export function CityField({ value, onChange, error }: CityFieldProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectCity(cityName: string): void {
    onChange(cityName);
    setIsSheetOpen(false);
  }

  return (
    <>
      <SelectField
        label="Where are you looking or renting out?"
        placeholder="Choose a city"
        value={value}
        error={error}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Your city"
        isFullHeight
      >
        <CitySearch onSelect={selectCity} />
      </Sheet>
    </>
  );
}
