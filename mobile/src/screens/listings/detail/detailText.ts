import { computeListingCost, formatRupees, getRentUnitLabel, type Listing } from '@barsati/domain';

import { formatAge, formatCount, formatLongDate, joinDetails } from '../../../text/formats';
import {
  formatBedroomCount,
  formatExclusiveGender,
  FURNISHING_DESCRIPTIONS,
  PREFERRED_GENDER_LABELS,
} from '../../../text/labels';
import {
  describeLocation,
  describeOccupancy,
  describePropertyType,
} from '../../../text/listingText';

interface Term {
  label: string;
  value: string;
}

/** `formatAge` for the middle of a sentence. */
export function formatInlineAge(instant: number, currentTime: number): string {
  return formatAge(instant, currentTime).replace(/^./, (initial) => initial.toLowerCase());
}

function describeSharing({ occupancy, propertyType, peoplePerRoom }: Listing): string {
  const unit = propertyType === 'flat' ? 'flat' : 'room';
  if (occupancy === 'single') return `The ${unit} is all yours`;
  if (peoplePerRoom === null) return `Shared ${unit}, ask how many`;
  return `${formatCount(peoplePerRoom, 'person', 'people')} per room`;
}

function formatPeriod(count: number, unit: string): string {
  return count === 0 ? 'None' : formatCount(count, unit);
}

function describeOptionalTerm<Value>(
  label: string,
  value: Value | null,
  formatValue: (value: Value) => string,
): Term[] {
  return value === null ? [] : [{ label, value: formatValue(value) }];
}

/** Omits each optional field that the poster left empty. */
export function describeTerms(listing: Listing): Term[] {
  const { preferredGender, bedroomCount, hasAttachedBathroom, noticePeriodDays, lockInMonths } =
    listing;
  return [
    {
      label: 'Preferred tenant',
      value:
        preferredGender === 'any'
          ? PREFERRED_GENDER_LABELS.any.label
          : formatExclusiveGender(preferredGender),
    },
    { label: 'Sharing', value: describeSharing(listing) },
    ...describeOptionalTerm('Home size', bedroomCount, formatBedroomCount),
    ...describeOptionalTerm('Bathroom', hasAttachedBathroom, (isAttached) =>
      isAttached ? 'Attached' : 'Not attached',
    ),
    ...describeOptionalTerm('Notice period', noticePeriodDays, (days) => formatPeriod(days, 'day')),
    ...describeOptionalTerm('Lock-in', lockInMonths, (months) => formatPeriod(months, 'month')),
  ];
}

/** A message that makes sense without the app or a link preview. */
export function buildShareMessage(listing: Listing, pageUrl: string, today: string): string {
  const { title, rent, furnishing, preferredGender, availableFrom } = listing;
  const { monthlyExtras } = computeListingCost(listing);
  const extras = monthlyExtras > 0 ? ` + ${formatRupees(monthlyExtras)} extras` : '';
  return [
    title,
    `${formatRupees(rent)} ${getRentUnitLabel(listing)}${extras}`,
    joinDetails([
      describePropertyType(listing),
      describeOccupancy(listing),
      FURNISHING_DESCRIPTIONS[furnishing],
      preferredGender !== 'any' && formatExclusiveGender(preferredGender),
    ]),
    describeLocation(listing),
    availableFrom > today ? `Available from ${formatLongDate(availableFrom)}` : 'Available now',
    '',
    `See it on Barsati: ${pageUrl}`,
  ].join('\n');
}
