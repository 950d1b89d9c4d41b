import { buildSeekerSearch, formatRupees, type Listing } from '@barsati/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { RequirementCardSkeleton } from '../../components/people/RequirementCardSkeleton';
import { LoadingState } from '../../components/states/LoadingState';
import { StoredPhoto } from '../../components/StoredPhoto';
import {
  Button,
  Card,
  EmptyState,
  Screen,
  ScreenHeader,
  Skeleton,
  Tag,
  Text,
} from '../../components/ui';
import { useListingDetail } from '../../hooks/listingDetail';
import { useSearchActions } from '../../hooks/searchCriteria';
import type { ScreenProps } from '../../navigation/routes';
import { formatExclusiveGender, PROPERTY_TYPE_LABELS } from '../../text/labels';
import { RequirementList } from './RequirementList';

function CriteriaCard({ listing, radiusKm }: { listing: Listing; radiusKm: number }): ReactElement {
  const { photos, title, locality, rent, propertyType, preferredGender } = listing;
  return (
    <Card className="mb-3 gap-3">
      <View className="flex-row items-center gap-3">
        <StoredPhoto photoKey={photos[0]} size="thumbnail" className="h-13 w-13 rounded-input" />
        <View className="flex-1">
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="muted">
            Within {radiusKm} km of {locality}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <Tag tone="primary" label={`Budget covers ${formatRupees(rent)}`} />
        <Tag tone="primary" label={PROPERTY_TYPE_LABELS[propertyType].label} />
        {preferredGender !== 'any' && (
          <Tag tone="primary" label={formatExclusiveGender(preferredGender)} />
        )}
      </View>
    </Card>
  );
}

function SeekerList({ listing }: { listing: Listing }): ReactElement {
  const navigation = useNavigation();
  const { setCenter } = useSearchActions();
  const search = useMemo(() => buildSeekerSearch(listing), [listing]);

  function openFlatmatesTab(): void {
    setCenter({ name: listing.locality, city: listing.city, ...search.center });
    navigation.navigate('Home', { screen: 'Flatmates' }, { pop: true });
  }

  return (
    <RequirementList
      search={search}
      header={<CriteriaCard listing={listing} radiusKm={search.radiusKm} />}
      emptyState={
        <EmptyState
          illustration="people"
          title="Nobody fits this place yet"
          message="People show up here when they post a requirement that fits it."
        >
          <Button label="Browse flatmates" onPress={openFlatmatesTab} />
        </EmptyState>
      }
    />
  );
}

export function NearbySeekersScreen({
  navigation,
  route,
}: ScreenProps<'NearbySeekers'>): ReactElement {
  const detail = useListingDetail(route.params.listingId);
  const { listing } = detail;

  return (
    <Screen header={<ScreenHeader title="People looking nearby" />} isScrollable={!listing}>
      {listing && <SeekerList listing={listing} />}
      {listing === null && (
        <EmptyState illustration="posts" title="This listing is no longer available">
          <Button label="My Listings" onPress={() => navigation.popTo('MyListings')} />
        </EmptyState>
      )}
      {listing === undefined && (
        <LoadingState query={detail}>
          <Skeleton className="h-28 rounded-card" />
          <RequirementCardSkeleton />
        </LoadingState>
      )}
    </Screen>
  );
}
