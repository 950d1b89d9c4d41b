import type { Coordinates, Locality } from '@barsati/domain';

export interface City extends Coordinates {
  /** Unique across India, because a profile and a listing store only this text. */
  name: string;
  state: string;
}

export type LocalityKind = 'city' | 'locality' | 'college' | 'tech_park' | 'station';

export interface LocalityResult extends Locality {
  kind: LocalityKind;
}

export interface Geocoder {
  /** Best match first. An empty `query` returns the main cities. */
  searchCities(query: string): City[];
  findCity(cityName: string): City | undefined;
  /**
   * Best match first, with `cityName` ranked above other cities. An empty `query` returns the main
   * localities of `cityName`.
   */
  searchLocalities(query: string, cityName: string): LocalityResult[];
  /** The nearest locality, or the nearest town where the table has no locality nearby. */
  findNearestLocality(coordinates: Coordinates): LocalityResult | undefined;
}
