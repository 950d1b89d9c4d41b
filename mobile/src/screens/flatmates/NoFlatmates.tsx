import { MAX_RADIUS_KM } from '@barsati/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, EmptyState } from '../../components/ui';
import { useCurrentSearch, useSearchActions } from '../../hooks/searchCriteria';

interface NoFlatmatesProps {
  hasFilters: boolean;
  onClearFilters: () => void;
}

export function NoFlatmates({ hasFilters, onClearFilters }: NoFlatmatesProps): ReactElement {
  const navigation = useNavigation();
  const { center, radiusKm } = useCurrentSearch();
  const { setRadiusKm } = useSearchActions();
  const area = `within ${radiusKm} km of ${center.name}`;
  const widenButton = radiusKm < MAX_RADIUS_KM && (
    <Button
      label={`Search within ${MAX_RADIUS_KM} km`}
      variant="secondary"
      onPress={() => setRadiusKm(MAX_RADIUS_KM)}
    />
  );

  if (hasFilters) {
    return (
      <EmptyState
        illustration="people"
        title="No people match — widen filters"
        message={`Nobody ${area} fits these filters yet.`}
      >
        <Button label="Clear filters" onPress={onClearFilters} />
        {widenButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      illustration="people"
      title="No flatmates here yet"
      message={`Nobody else is looking ${area}. Post what you need, and people can find you.`}
    >
      <Button
        label="Post your requirement"
        onPress={() => navigation.navigate('PostRequirement')}
      />
      {widenButton}
    </EmptyState>
  );
}
