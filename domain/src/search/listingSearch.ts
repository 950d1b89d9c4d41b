import { z } from 'zod';

import { RANGE_ORDER_MESSAGE, type RupeeRange } from '../account/budget';
import { createEnumSetSchema } from '../enumSet';
import { computeDistanceKm } from '../geometry/geometry';
import { localitySchema } from '../geometry/locality';
import { MAX_RADIUS_KM, MAX_RENT, MIN_RADIUS_KM, MIN_RENT } from '../limits';
import { AMENITIES, FURNISHINGS, OCCUPANCIES, PROPERTY_TYPES } from '../listings/attributes';
import { computeListingCost } from '../listings/cost';
import type { Listing } from '../listings/listing';
import { createOptionalRupeeSchema } from '../text/rupees';
import { calendarDateSchema, getCalendarDate } from '../time/calendarDate';

/** An empty list or a null does not restrict the results. */
export const listingFiltersSchema = z
  .object({
    propertyTypes: createEnumSetSchema(PROPERTY_TYPES),
    minRent: createOptionalRupeeSchema('Rent', 0, MAX_RENT),
    maxRent: createOptionalRupeeSchema('Rent', MIN_RENT, MAX_RENT),
    /** Compares `minRent` and `maxRent` with the rent plus the monthly extras. */
    includesExtras: z.boolean(),
    occupancies: createEnumSetSchema(OCCUPANCIES),
    furnishings: createEnumSetSchema(FURNISHINGS),
    amenities: createEnumSetSchema(AMENITIES),
    gender: z.enum(['female', 'male']).nullable(),
    /** With `gender`, leaves out the listings that are open to anyone. */
    isGenderExclusive: z.boolean(),
    availableBy: calendarDateSchema.nullable(),
  })
  .refine(({ minRent, maxRent }) => minRent === null || maxRent === null || minRent <= maxRent, {
    path: ['maxRent'],
    error: RANGE_ORDER_MESSAGE,
  });
export type ListingFilters = z.infer<typeof listingFiltersSchema>;

export const EMPTY_LISTING_FILTERS: ListingFilters = {
  propertyTypes: [],
  minRent: null,
  maxRent: null,
  includesExtras: false,
  occupancies: [],
  furnishings: [],
  amenities: [],
  gender: null,
  isGenderExclusive: false,
  availableBy: null,
};

export const radiusKmSchema = z.int().min(MIN_RADIUS_KM).max(MAX_RADIUS_KM);

export const listingSearchSchema = z.object({
  center: localitySchema,
  radiusKm: radiusKmSchema,
  filters: listingFiltersSchema,
});
export type ListingSearch = z.infer<typeof listingSearchSchema>;

function matchesSelection<Value>(value: Value, selectedValues: Value[]): boolean {
  return selectedValues.length === 0 || selectedValues.includes(value);
}

function matchesBudget(
  listing: Listing,
  { minRent, maxRent, includesExtras }: ListingFilters,
): boolean {
  const amount = includesExtras ? computeListingCost(listing).monthlyTotal : listing.rent;
  return amount >= (minRent ?? 0) && amount <= (maxRent ?? Infinity);
}

function matchesGender(
  { preferredGender }: Listing,
  { gender, isGenderExclusive }: ListingFilters,
): boolean {
  if (gender === null || preferredGender === gender) return true;
  return preferredGender === 'any' && !isGenderExclusive;
}

/** A stored search outlives its `availableBy`, which from then on means today. */
export function getEffectiveAvailableBy(availableBy: string, today: string): string {
  return availableBy < today ? today : availableBy;
}

function matchesAvailability(
  { availableFrom }: Listing,
  { availableBy }: ListingFilters,
  currentTime: number,
): boolean {
  if (availableBy === null) return true;
  return availableFrom <= getEffectiveAvailableBy(availableBy, getCalendarDate(currentTime));
}

export function matchesListingFilters(
  listing: Listing,
  filters: ListingFilters,
  currentTime: number,
): boolean {
  return (
    matchesSelection(listing.propertyType, filters.propertyTypes) &&
    matchesSelection(listing.occupancy, filters.occupancies) &&
    matchesSelection(listing.furnishing, filters.furnishings) &&
    filters.amenities.every((amenity) => listing.amenities.includes(amenity)) &&
    matchesBudget(listing, filters) &&
    matchesGender(listing, filters) &&
    matchesAvailability(listing, filters, currentTime)
  );
}

/** The predicate behind both the Listings tab and the server's search alerts. */
export function matchesListingSearch(
  listing: Listing,
  { center, radiusKm, filters }: ListingSearch,
  currentTime: number,
): boolean {
  return (
    listing.status === 'active' &&
    computeDistanceKm(center, listing) <= radiusKm &&
    matchesListingFilters(listing, filters, currentTime)
  );
}

/** The range of `rent` that contains every listing that can match `filters`. */
export function getCandidateRentRange({
  minRent,
  maxRent,
  includesExtras,
}: ListingFilters): RupeeRange {
  // Extras can lift a rent that is under `minRent` into the budget.
  return { min: includesExtras ? MIN_RENT : (minRent ?? MIN_RENT), max: maxRent ?? MAX_RENT };
}

function serializeSearch({ center, radiusKm, filters }: ListingSearch): string {
  const sortedFilters = Object.entries(filters)
    .map(([name, value]) => [name, Array.isArray(value) ? [...value].sort() : value])
    .sort();
  return JSON.stringify([center.lat, center.lng, radiusKm, sortedFilters]);
}

/** Ignores the centre's name and the order in which values were selected. */
export function isSameListingSearch(first: ListingSearch, second: ListingSearch): boolean {
  return serializeSearch(first) === serializeSearch(second);
}
