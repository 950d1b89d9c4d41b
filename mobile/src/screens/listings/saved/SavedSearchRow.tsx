import type { SavedSearch } from '@barsati/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton, IconTile, PressableArea, Tag, Text } from '../../../components/ui';
import {
  useMarkSavedSearchViewedMutation,
  useNewListingCount,
  useRemoveSearch,
} from '../../../hooks/savedSearches';
import { getDefaultRadiusKm, useSearchActions } from '../../../hooks/searchCriteria';
import { describeActiveFilters } from '../../../text/activeFilters';
import { joinDetails } from '../../../text/formats';
import { useOpenListingsTab } from '../useOpenListingsTab';

export function SavedSearchRow({ savedSearch }: { savedSearch: SavedSearch }): ReactElement {
  const { id, center, radiusKm, filters } = savedSearch;
  const { setCenter, setRadiusKm, changeFilters } = useSearchActions();
  const openListingsTab = useOpenListingsTab();
  const [markViewed] = useMarkSavedSearchViewedMutation();
  const { removeSearch, isRemoving } = useRemoveSearch();
  const { count = 0, isLowerBound } = useNewListingCount(savedSearch) ?? {};
  const countLabel = count > 0 && `${count}${isLowerBound ? '+' : ''} new`;
  const criteria = joinDetails([
    `Within ${radiusKm} km`,
    ...describeActiveFilters(filters).map(({ label }) => label),
  ]);

  function openSearch(): void {
    setCenter(center);
    setRadiusKm(radiusKm === getDefaultRadiusKm(center) ? null : radiusKm);
    changeFilters(filters);
    openListingsTab();
    void markViewed(id);
  }

  return (
    <View className="flex-row items-center gap-1">
      <PressableArea
        role="link"
        label={joinDetails([center.name, criteria, countLabel])}
        onPress={openSearch}
        className="flex-1 flex-row items-center gap-3 py-2"
      >
        <IconTile
          icon={countLabel ? 'notifications' : 'notifications-outline'}
          tone={countLabel ? 'primary' : 'neutral'}
        />
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-2">
            <Text variant="label" numberOfLines={2} className="shrink">
              {center.name}
            </Text>
            {countLabel && <Tag tone="success" label={countLabel} className="-my-0.5" />}
          </View>
          <Text variant="caption" color="muted">
            {criteria}
          </Text>
        </View>
      </PressableArea>
      <IconButton
        icon="trash-outline"
        label={`Remove the alert for ${center.name}`}
        variant="plain"
        isDisabled={isRemoving}
        onPress={() => removeSearch(savedSearch)}
        className="-mr-2"
      />
    </View>
  );
}
