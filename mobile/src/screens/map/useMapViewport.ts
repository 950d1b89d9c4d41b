import type { ListingSearch } from '@barsati/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState, type RefObject } from 'react';
import { Dimensions } from 'react-native';

import type { MapRegion, MapViewHandle } from '../../services/views/nativeViews';
import { areRegionsNearlyEqual, computeSearchRegion } from './mapRegion';

interface MapViewport {
  mapKey: number;
  initialRegion: MapRegion;
  /** The visible region. It keeps its identity across near-equal reports. */
  region: MapRegion;
  handleRegionChange: (region: MapRegion) => void;
}

/** Tracks the visible region, and moves the map when the search's centre or radius changes. */
export function useMapViewport(
  mapRef: RefObject<MapViewHandle | null>,
  { center, radiusKm }: ListingSearch,
): MapViewport {
  const isFocused = useIsFocused();
  const searchRegion = useMemo(() => {
    const { width, height } = Dimensions.get('window');
    return computeSearchRegion(center, radiusKm, width / height);
  }, [center, radiusKm]);
  const [previousSearchRegion, setPreviousSearchRegion] = useState(searchRegion);
  const [region, setRegion] = useState(searchRegion);
  const [{ mapKey, initialRegion }, setMount] = useState({
    mapKey: 0,
    initialRegion: searchRegion,
  });

  if (searchRegion !== previousSearchRegion) {
    setPreviousSearchRegion(searchRegion);
    setRegion(searchRegion);
    // The map of an unfocused tab is detached and can drop a camera command, so it remounts instead.
    if (!isFocused) setMount({ mapKey: mapKey + 1, initialRegion: searchRegion });
  }

  useEffect(() => {
    if (searchRegion !== initialRegion) mapRef.current?.moveTo(searchRegion);
  }, [mapRef, searchRegion, initialRegion]);

  function handleRegionChange(nextRegion: MapRegion): void {
    setRegion((current) => (areRegionsNearlyEqual(current, nextRegion) ? current : nextRegion));
  }

  return { mapKey, initialRegion, region, handleRegionChange };
}
