import {
  DAY_MS,
  getCalendarDate,
  HOUR_MS,
  type Coordinates,
  type LifestyleTag,
  type ListingInput,
  type PropertyType,
  type RequirementInput,
} from '@barsati/domain';

import { createBundledGeocoder } from '../../mobile/src/services/geocoder/bundledGeocoder';
import { buildListingInput, buildRequirementInput } from '../factories/values';
import { LISTING_ROWS, type ListingRow } from './data/listingRows';
import { LISTING_TEMPLATES } from './data/listingTemplates';
import { REQUIREMENT_ROWS } from './data/requirementRows';
import {
  buildPoster,
  buildSampleUser,
  getRotatingEntry,
  TEST_LOGINS,
  type SampleUser,
} from './users';

const LISTINGS_PER_POSTER = 3;
const OLDEST_LISTING_AGE_MS = 12 * DAY_MS;
const MAX_OFFSET_DEGREES = 0.006;
const PREFERENCE_SETS: LifestyleTag[][] = [
  ['veg', 'non_smoker', 'tidy'],
  ['non_smoker', 'fitness'],
  [],
  ['wfh', 'quiet'],
  ['pet_lover', 'social'],
];

export interface SamplePost<Input> {
  owner: SampleUser;
  input: Input;
  publishedAt: number;
}

export type SampleListing = SamplePost<ListingInput> & { photoNames: string[] };

const geocoder = createBundledGeocoder();

function findCoordinates(localityName: string, city: string): Coordinates {
  const [locality] = geocoder.searchLocalities(localityName, city);
  if (locality?.city !== city) throw new Error(`The geocoder has no "${localityName}" in ${city}`);
  return { lat: locality.lat, lng: locality.lng };
}

function getFutureDate(dayCount: number): string {
  return getCalendarDate(Date.now() + dayCount * DAY_MS);
}

function getPropertyType([, templateName]: ListingRow): PropertyType | undefined {
  return LISTING_TEMPLATES[templateName].fields.propertyType;
}

export function buildSampleListings(): SampleListing[] {
  const entries = Object.entries(LISTING_ROWS).flatMap(([city, rows]) =>
    rows.map((row, rowIndex) => ({
      city,
      row,
      ageMs: 2 * HOUR_MS + (OLDEST_LISTING_AGE_MS * rowIndex) / rows.length,
    })),
  );

  return entries.map(({ city, row, ageMs }, index) => {
    const [locality, templateName, rent, title, preferredGender = 'any'] = row;
    const template = LISTING_TEMPLATES[templateName];
    const variantIndex = entries
      .slice(0, index)
      .filter((entry) => getPropertyType(entry.row) === getPropertyType(row)).length;
    const posterIndex = Math.floor(index / LISTINGS_PER_POSTER);
    const { lat, lng } = findCoordinates(locality, city);

    const input = buildListingInput({
      ...template.fields,
      title,
      description: getRotatingEntry(template.descriptions, variantIndex),
      city,
      locality,
      address: `${12 + 7 * index}, Cross Road ${1 + (index % 9)}, ${locality}`,
      lat: lat + MAX_OFFSET_DEGREES * Math.sin(2 * index),
      lng: lng + MAX_OFFSET_DEGREES * Math.cos(3 * index),
      rent,
      deposit: rent * template.depositMonths,
      extraCharges: getRotatingEntry(template.chargeSets, variantIndex),
      availableFrom: getFutureDate((24 + 5 * index) % 35),
      furnishing: getRotatingEntry(['full', 'semi', 'full'], variantIndex),
      hasAttachedBathroom: variantIndex % 3 !== 2,
      amenities: getRotatingEntry(template.amenitySets, variantIndex),
      preferredGender,
      lifestylePrefs:
        getPropertyType(row) === 'room' ? getRotatingEntry(PREFERENCE_SETS, variantIndex) : [],
    });
    return {
      owner: posterIndex === 0 ? TEST_LOGINS.poster : buildPoster(posterIndex, city),
      input,
      publishedAt: Date.now() - ageMs,
      photoNames: getRotatingEntry(template.photoSets, variantIndex),
    };
  });
}

export function buildSampleRequirements(): SamplePost<RequirementInput>[] {
  return REQUIREMENT_ROWS.map(({ person, city, localityNames, budget, ...fields }, index) => {
    const [name, gender, occupation] = person;
    const [budgetMin, budgetMax] = budget;
    const localities = localityNames.map((localityName) => ({
      name: localityName,
      ...findCoordinates(localityName, city),
    }));
    return {
      owner: buildSampleUser(name, {
        gender,
        occupation,
        city,
        lifestyleTags: fields.lifestyleTags,
      }),
      input: buildRequirementInput({
        ...fields,
        budgetMin,
        budgetMax,
        localities,
        moveInDate: getFutureDate(10 + 4 * index),
      }),
      publishedAt: Date.now() - (1 + 7 * index) * HOUR_MS,
    };
  });
}
