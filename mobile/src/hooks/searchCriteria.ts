import {
  LOCALITY_RADIUS_KM,
  MAX_RADIUS_KM,
  type ListingFilters,
  type ListingSearch,
  type Locality,
} from '@barsati/domain';
import { useMemo } from 'react';

import { useServices } from '../context/ServicesContext';
import {
  centerChanged,
  filtersChanged,
  localitySearched,
  radiusChanged,
  selectSearchCriteria,
} from '../store/slices/search';
import { useOwnProfile } from './session';
import { useAppDispatch, useAppSelector } from './store';

/** The centre of the profile's city, or of the first main city when the table lacks that name. */
export function useProfileCityCenter(): Locality {
  const { geocoder } = useServices();
  const cityName = useOwnProfile().city;
  return useMemo(() => {
    const city = geocoder.findCity(cityName) ?? geocoder.searchCities('')[0];
    if (city === undefined) throw new Error(`The geocoder has no city to use for "${cityName}"`);
    return { name: city.name, city: city.name, lat: city.lat, lng: city.lng };
  }, [geocoder, cityName]);
}

export function getDefaultRadiusKm(center: Locality): number {
  return center.name === center.city ? MAX_RADIUS_KM : LOCALITY_RADIUS_KM;
}

/** The search that Listings, Map and Flatmates share. */
export function useCurrentSearch(): ListingSearch {
  const { center: chosenCenter, radiusKm, filters } = useAppSelector(selectSearchCriteria);
  const cityCenter = useProfileCityCenter();
  const center = chosenCenter ?? cityCenter;
  return useMemo(
    () => ({ center, radiusKm: radiusKm ?? getDefaultRadiusKm(center), filters }),
    [center, radiusKm, filters],
  );
}

export function useRecentLocalities(): Locality[] {
  return useAppSelector(selectSearchCriteria).recentLocalities;
}

interface SearchActions {
  /** Null returns to the profile's city. */
  setCenter: (center: Locality | null) => void;
  /** Null returns to the default radius of the centre. */
  setRadiusKm: (radiusKm: number | null) => void;
  changeFilters: (changes: Partial<ListingFilters>) => void;
  addRecentLocality: (locality: Locality) => void;
}

export function useSearchActions(): SearchActions {
  const dispatch = useAppDispatch();
  return {
    setCenter: (center) => dispatch(centerChanged(center)),
    setRadiusKm: (radiusKm) => dispatch(radiusChanged(radiusKm)),
    changeFilters: (changes) => dispatch(filtersChanged(changes)),
    addRecentLocality: (locality) => dispatch(localitySearched(locality)),
  };
}
