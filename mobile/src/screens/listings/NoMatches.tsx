import { EMPTY_LISTING_FILTERS, MAX_RADIUS_KM, type ListingSearch } from '@barsati/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SaveSearchButton } from '../../components/search/SaveSearchButton';
import { Button, EmptyState } from '../../components/ui';
import { useSearchActions } from '../../hooks/searchCriteria';
import { describeActiveFilters } from '../../text/activeFilters';

export function NoMatches({ search }: { search: ListingSearch }): ReactElement {
  const navigation = useNavigation();
  const { setRadiusKm, changeFilters } = useSearchActions();
  const { center, radiusKm, filters } = search;
  const hasFilters = describeActiveFilters(filters).length > 0;
  const area = `within ${radiusKm} km of ${center.name}`;

  function renderMainAction(): ReactElement {
    if (radiusKm < MAX_RADIUS_KM) {
      const widerRadiusKm = Math.min(2 * radiusKm, MAX_RADIUS_KM);
      return (
        <Button
          label={`Search within ${widerRadiusKm} km`}
          onPress={() => setRadiusKm(widerRadiusKm)}
        />
      );
    }
    if (hasFilters)
      return <Button label="Clear filters" onPress={() => changeFilters(EMPTY_LISTING_FILTERS)} />;
    return (
      <Button
        label="Post the first place here"
        onPress={() => navigation.navigate('PostListing')}
      />
    );
  }

  return (
    <EmptyState
      illustration="search"
      title="No places match — widen filters"
      message={
        hasFilters ? `Nothing ${area} fits these filters yet.` : `Nothing is listed ${area} yet.`
      }
    >
      {renderMainAction()}
      <SaveSearchButton search={search} />
    </EmptyState>
  );
}
