import { APPROXIMATE_AREA_RADIUS_KM } from '@barsati/domain';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FiltersSheet } from '../../components/search/FiltersSheet';
import { SearchBar } from '../../components/search/SearchBar';
import { Screen, useAndroidBackButton, useTabBarInset } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { useMapResults } from '../../hooks/mapListings';
import { useCurrentSearch } from '../../hooks/searchCriteria';
import { useUserLocation } from '../../hooks/userLocation';
import type { MapRegion, MapViewHandle } from '../../services/views/nativeViews';
import { LocateButton } from './LocateButton';
import { computeRegionBounds, isSearchableRegion } from './mapRegion';
import { MapStatus } from './MapStatus';
import { NoPinsCard } from './NoPinsCard';
import { PreviewCarousel } from './PreviewCarousel';
import { SetLocationBanner } from './SetLocationBanner';
import { StatusPill } from './StatusPill';
import { useListingMarkers } from './useListingMarkers';
import { useMapViewport } from './useMapViewport';

/** With the bottom card's own margin, this leaves the provider's logo and legal link uncovered. */
const ATTRIBUTION_CLEARANCE = 18;

export function MapScreen(): ReactElement {
  const { views } = useServices();
  const topInset = useSafeAreaInsets().top;
  const tabBarInset = useTabBarInset();
  const search = useCurrentSearch();
  const { center, filters } = search;
  const { isLocating, isCenteredOnUser, needsManualLocation, centerOnUser } = useUserLocation();
  const [areFiltersOpen, setAreFiltersOpen] = useState(false);

  const mapRef = useRef<MapViewHandle>(null);
  const moveMap = (nextRegion: MapRegion): void => mapRef.current?.moveTo(nextRegion);
  const { mapKey, initialRegion, region, handleRegionChange } = useMapViewport(mapRef, search);
  const bounds = isSearchableRegion(region) ? computeRegionBounds(region) : null;
  const results = useMapResults(bounds, filters);
  const { markers, selectedListings, clearSelection } = useListingMarkers(
    results.listings,
    region,
    moveMap,
  );
  useAndroidBackButton(selectedListings.length > 0, clearSelection);

  function renderBottomCard(): ReactElement {
    if (selectedListings.length > 0)
      return <PreviewCarousel listings={selectedListings} center={center} />;
    if (bounds === null || results.isEmpty)
      return <NoPinsCard region={region} filters={filters} onMoveMap={moveMap} />;
    return <View pointerEvents="none" className="h-3" />;
  }

  return (
    <Screen isFullBleed>
      <views.MapView
        key={mapKey}
        ref={mapRef}
        label="Map of places"
        initialRegion={initialRegion}
        onRegionChange={handleRegionChange}
        markers={markers}
        area={isCenteredOnUser ? { ...center, radiusKm: APPROXIMATE_AREA_RADIUS_KM } : undefined}
        onPress={clearSelection}
        bottomInset={tabBarInset}
      />
      <View
        pointerEvents="box-none"
        className="absolute inset-x-4 gap-2 pt-2"
        style={{ top: topInset }}
      >
        <SearchBar variant="map" onOpenFilters={() => setAreFiltersOpen(true)} />
        {needsManualLocation && <SetLocationBanner center={center} />}
        <MapStatus results={results} />
      </View>
      <View
        pointerEvents="box-none"
        className="absolute inset-x-0"
        style={{ bottom: tabBarInset + ATTRIBUTION_CLEARANCE }}
      >
        {selectedListings.length > 1 ? (
          <StatusPill text={`${selectedListings.length} places here`} />
        ) : (
          <LocateButton isBusy={isLocating} onPress={centerOnUser} />
        )}
        {renderBottomCard()}
      </View>
      <FiltersSheet isOpen={areFiltersOpen} onClose={() => setAreFiltersOpen(false)} />
    </Screen>
  );
}
