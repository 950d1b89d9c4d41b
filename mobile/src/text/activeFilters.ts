import {
  formatRupeeRange,
  formatRupees,
  getCalendarDate,
  getEffectiveAvailableBy,
  type ListingFilters,
} from '@barsati/domain';

import { formatShortDate } from './formats';
import {
  AMENITY_LABELS,
  formatExclusiveGender,
  FURNISHING_DESCRIPTIONS,
  OCCUPANCY_LABELS,
  PREFERRED_GENDER_LABELS,
  PROPERTY_TYPE_LABELS,
} from './labels';

export interface ActiveFilter {
  label: string;
  /** The change that removes this filter. */
  removal: Partial<ListingFilters>;
}

function describeSelection<Value>(
  field: keyof ListingFilters,
  values: Value[],
  getLabel: (value: Value) => string,
): ActiveFilter[] {
  return values.map((value) => ({
    label: getLabel(value),
    removal: { [field]: values.filter((otherValue) => otherValue !== value) },
  }));
}

export function formatBudgetLimits(min: number | null, max: number | null): string | null {
  if (max === null) return min === null ? null : `From ${formatRupees(min)}`;
  return min === null ? `Up to ${formatRupees(max)}` : formatRupeeRange(min, max);
}

function describeBudget({ minRent, maxRent, includesExtras }: ListingFilters): ActiveFilter[] {
  const limits = formatBudgetLimits(minRent, maxRent);
  if (limits === null) return [];
  return [
    {
      label: includesExtras ? `${limits} with extras` : limits,
      removal: { minRent: null, maxRent: null, includesExtras: false },
    },
  ];
}

function describeGender({ gender, isGenderExclusive }: ListingFilters): ActiveFilter[] {
  if (gender === null) return [];
  return [
    {
      label: isGenderExclusive
        ? formatExclusiveGender(gender)
        : PREFERRED_GENDER_LABELS[gender].label,
      removal: { gender: null, isGenderExclusive: false },
    },
  ];
}

function describeAvailability({ availableBy }: ListingFilters): ActiveFilter[] {
  if (availableBy === null) return [];
  const effectiveDate = getEffectiveAvailableBy(availableBy, getCalendarDate(Date.now()));
  return [{ label: `By ${formatShortDate(effectiveDate)}`, removal: { availableBy: null } }];
}

export function describeActiveFilters(filters: ListingFilters): ActiveFilter[] {
  const { propertyTypes, occupancies, furnishings, amenities } = filters;
  return [
    ...describeSelection(
      'propertyTypes',
      propertyTypes,
      (type) => PROPERTY_TYPE_LABELS[type].label,
    ),
    ...describeBudget(filters),
    ...describeSelection('occupancies', occupancies, (value) => OCCUPANCY_LABELS[value].label),
    ...describeSelection('furnishings', furnishings, (value) => FURNISHING_DESCRIPTIONS[value]),
    ...describeSelection('amenities', amenities, (amenity) => AMENITY_LABELS[amenity].label),
    ...describeGender(filters),
    ...describeAvailability(filters),
  ];
}
