import type { Locality } from '@barsati/domain';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useRecentLocalities, useSearchActions } from '../../hooks/searchCriteria';
import type { LocalityKind } from '../../services/geocoder/geocoder';
import { MenuRow, Sheet, Text, type IconName } from '../ui';
import { NoPlaceResults } from './NoPlaceResults';
import { SearchInput } from './SearchInput';

const KIND_ICONS: Record<LocalityKind, IconName> = {
  city: 'map-outline',
  locality: 'location-outline',
  college: 'school-outline',
  tech_park: 'briefcase-outline',
  station: 'train-outline',
};

interface LocalitySheetProps {
  isOpen: boolean;
  /** The city whose localities rank first. */
  cityName: string;
  onSelect: (locality: Locality) => void;
  onClose: () => void;
}

function LocalitySearch({ cityName, onSelect, onClose }: LocalitySheetProps): ReactElement {
  const { geocoder } = useServices();
  const recentLocalities = useRecentLocalities();
  const { addRecentLocality } = useSearchActions();
  const [typedQuery, setTypedQuery] = useState('');
  const query = useDeferredValue(typedQuery).trim();
  const results = useMemo(
    () => geocoder.searchLocalities(query, cityName),
    [geocoder, query, cityName],
  );

  function selectLocality({ name, city, lat, lng }: Locality): void {
    const locality = { name, city, lat, lng };
    addRecentLocality(locality);
    onSelect(locality);
    onClose();
  }

  function selectFirstResult(): void {
    if (query !== '' && results[0] !== undefined) selectLocality(results[0]);
  }

  function renderRow(locality: Locality, icon: IconName): ReactElement {
    const { name, city } = locality;
    return (
      <MenuRow
        key={`${name}, ${city}`}
        icon={icon}
        label={name}
        description={name === city ? 'Whole city' : city}
        hasChevron={false}
        onPress={() => selectLocality(locality)}
      />
    );
  }

  return (
    <>
      <SearchInput
        label="Search localities"
        placeholder="Locality, landmark or city"
        value={typedQuery}
        onChangeText={setTypedQuery}
        onSubmitEditing={selectFirstResult}
      />
      {query === '' && recentLocalities.length > 0 && (
        <View>
          <Text role="heading" variant="captionStrong" color="muted" className="mb-1">
            Recent searches
          </Text>
          {recentLocalities.map((locality) => renderRow(locality, 'time-outline'))}
        </View>
      )}
      <View>
        {query === '' && (
          <Text role="heading" variant="captionStrong" color="muted" className="mb-1">
            In {cityName}
          </Text>
        )}
        {results.map((result) => renderRow(result, KIND_ICONS[result.kind]))}
      </View>
      {query !== '' && results.length === 0 && (
        <NoPlaceResults
          query={query}
          title="We don't know that place"
          message="Check the spelling, or try a nearby locality or the city."
        />
      )}
    </>
  );
}

export function LocalitySheet(props: LocalitySheetProps): ReactElement {
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title="Where?" isFullHeight>
      <LocalitySearch {...props} />
    </Sheet>
  );
}
