import { computeDistanceKm } from '../geometry/geometry';
import type { Listing } from './listing';

export const RENT_GUIDE_RADIUS_KM = 3;
export const MIN_RENT_GUIDE_SAMPLES = 8;

/** A published listing, or the values of the wizard's first two steps. */
export type RentGuideSubject = Pick<
  Listing,
  'lat' | 'lng' | 'propertyType' | 'occupancy' | 'peoplePerRoom' | 'bedroomCount'
>;

export interface RentGuide {
  min: number;
  /** Rounded to whole rupees. */
  median: number;
  max: number;
  sampleCount: number;
}

/** A null count matches only a null count. The caller leaves out the subject's own listing. */
export function isComparableListing(listing: Listing, subject: RentGuideSubject): boolean {
  return (
    listing.status === 'active' &&
    listing.propertyType === subject.propertyType &&
    listing.occupancy === subject.occupancy &&
    // A draft can keep its `peoplePerRoom` after a change to single occupancy.
    (subject.occupancy !== 'shared' || listing.peoplePerRoom === subject.peoplePerRoom) &&
    (subject.propertyType !== 'flat' || listing.bedroomCount === subject.bedroomCount) &&
    computeDistanceKm(subject, listing) <= RENT_GUIDE_RADIUS_KM
  );
}

function computeMedian(values: readonly number[]): number {
  const middleIndex = (values.length - 1) / 2;
  const middleValues = [...values]
    .sort((first, second) => first - second)
    .slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1);
  return middleValues.reduce((total, value) => total + value, 0) / middleValues.length;
}

/** Returns null for fewer than MIN_RENT_GUIDE_SAMPLES `rents`. */
export function computeRentGuide(rents: readonly number[]): RentGuide | null {
  if (rents.length < MIN_RENT_GUIDE_SAMPLES) return null;
  return {
    min: Math.min(...rents),
    median: Math.round(computeMedian(rents)),
    max: Math.max(...rents),
    sampleCount: rents.length,
  };
}
