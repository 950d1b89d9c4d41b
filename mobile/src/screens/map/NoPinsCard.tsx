import { EMPTY_LISTING_FILTERS, type ListingFilters } from '@barsati/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, IconTile, Text } from '../../components/ui';
import { useSearchActions } from '../../hooks/searchCriteria';
import type { MapRegion } from '../../services/views/nativeViews';
import { describeActiveFilters } from '../../text/activeFilters';
import { isSearchableRegion, scaleRegion } from './mapRegion';

const CITY_SPAN_DEGREES = 0.5;
const ZOOM_OUT_FACTOR = 2;

interface Advice {
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
}

interface NoPinsCardProps {
  region: MapRegion;
  filters: ListingFilters;
  onMoveMap: (region: MapRegion) => void;
}

/** Explains a map that has no pins: `region` is too wide to search, or nothing in it matches. */
export function NoPinsCard({ region, filters, onMoveMap }: NoPinsCardProps): ReactElement {
  const navigation = useNavigation();
  const { changeFilters } = useSearchActions();

  function getAdvice(): Advice {
    if (!isSearchableRegion(region)) {
      const cityRegion = scaleRegion(region, CITY_SPAN_DEGREES / region.latSpan);
      return {
        title: 'Zoom in to see places',
        message: 'This area is too large to search.',
        action: { label: 'Zoom in', onPress: () => onMoveMap(cityRegion) },
      };
    }
    const title = 'No places match — widen filters';
    if (describeActiveFilters(filters).length > 0) {
      return {
        title,
        message: 'Nothing here fits your filters.',
        action: { label: 'Clear filters', onPress: () => changeFilters(EMPTY_LISTING_FILTERS) },
      };
    }
    const widerRegion = scaleRegion(region, ZOOM_OUT_FACTOR);
    return {
      title,
      message: 'Nothing is listed in this area yet.',
      action: isSearchableRegion(widerRegion)
        ? { label: 'Search a wider area', onPress: () => onMoveMap(widerRegion) }
        : { label: 'Post the first place here', onPress: () => navigation.navigate('PostListing') },
    };
  }

  const { title, message, action } = getAdvice();
  return (
    <View className="mx-4 my-3 gap-3 rounded-card border border-border bg-surface p-4 shadow-floating">
      <View accessible role="status" className="flex-row items-center gap-3">
        <IconTile icon="search-outline" />
        <View className="flex-1">
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="muted">
            {message}
          </Text>
        </View>
      </View>
      <Button variant="secondary" size="small" {...action} />
    </View>
  );
}
