import type { Listing } from '@barsati/domain';
import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { MapMarker, MapRegion } from '../../services/views/nativeViews';
import { buildClusterMarker } from './clusterMarker';
import { clusterListings, computeExpansionRegion, type ListingCluster } from './clusters';

interface ListingMarkers {
  markers: MapMarker[];
  selectedListings: Listing[];
  clearSelection: () => void;
}

/** A press on a marker zooms in on its listings, or selects them when they are at one point. */
export function useListingMarkers(
  listings: Listing[],
  { lngSpan }: MapRegion,
  moveMap: (region: MapRegion) => void,
): ListingMarkers {
  const { width } = useWindowDimensions();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const clusters = useMemo(
    () => clusterListings(listings, lngSpan, width),
    [listings, lngSpan, width],
  );

  const isSelected = ({ id }: Listing): boolean => selectedIds.includes(id);
  const clearSelection = (): void => setSelectedIds([]);
  const selectedListings = listings.filter(isSelected);
  // Otherwise the card would reopen when a later reply contains its listing again.
  if (selectedIds.length > 0 && selectedListings.length === 0) clearSelection();

  function openCluster(cluster: ListingCluster): void {
    const expansionRegion = computeExpansionRegion(cluster.listings);
    if (expansionRegion === null) {
      setSelectedIds(cluster.listings.map(({ id }) => id));
    } else {
      clearSelection();
      moveMap(expansionRegion);
    }
  }

  return {
    markers: clusters.map((cluster) => ({
      ...buildClusterMarker(cluster, cluster.listings.some(isSelected)),
      onPress: () => openCluster(cluster),
    })),
    selectedListings,
    clearSelection,
  };
}
