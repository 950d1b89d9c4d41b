import { z } from 'zod';

import { lifestyleTagsSchema } from '../account/lifestyle';
import { createEnumSetSchema } from '../enumSet';
import { coordinatesSchema } from '../geometry/geometry';
import { cityNameSchema, localityNameSchema } from '../geometry/locality';
import { photoKeySchema } from '../ids';
import {
  MAX_ADDRESS_LENGTH,
  MAX_BEDROOM_COUNT,
  MAX_DEPOSIT_MULTIPLE,
  MAX_DESCRIPTION_LENGTH,
  MAX_EXTRA_CHARGES,
  MAX_LISTING_PHOTOS,
  MAX_LOCK_IN_MONTHS,
  MAX_NOTICE_PERIOD_DAYS,
  MAX_PEOPLE_PER_ROOM,
  MAX_RENT,
  MAX_TITLE_LENGTH,
  MIN_RENT,
} from '../limits';
import { createFieldsGuard } from '../refinements';
import { createRupeeSchema } from '../text/rupees';
import { createTextSchema } from '../text/textSchema';
import { calendarDateSchema } from '../time/calendarDate';
import {
  AMENITIES,
  CHARGE_FREQUENCIES,
  CHARGE_TYPES,
  FURNISHINGS,
  OCCUPANCIES,
  POSTER_ROLES,
  PREFERRED_GENDERS,
  PROPERTY_TYPES,
} from './attributes';

const extraChargeSchema = z.object({
  type: z.enum(CHARGE_TYPES),
  amount: createRupeeSchema('Charge', 1, MAX_RENT),
  frequency: z.enum(CHARGE_FREQUENCIES),
});
export type ExtraCharge = z.infer<typeof extraChargeSchema>;

export const basicsStepSchema = z.object({
  propertyType: z.enum(PROPERTY_TYPES, 'Choose what you are offering'),
  occupancy: z.enum(OCCUPANCIES, 'Choose the occupancy'),
  furnishing: z.enum(FURNISHINGS, 'Choose the furnishing'),
  posterRole: z.enum(POSTER_ROLES).nullable().default(null),
  /** The BHK figure of the whole home. 0 is a 1 RK. */
  bedroomCount: z.int().min(0).max(MAX_BEDROOM_COUNT).nullable().default(null),
  /** Set only with shared occupancy. */
  peoplePerRoom: z.int().min(1).max(MAX_PEOPLE_PER_ROOM).nullable().default(null),
  hasAttachedBathroom: z.boolean().nullable().default(null),
});

export const locationStepSchema = coordinatesSchema.extend({
  locality: localityNameSchema,
  city: cityNameSchema,
  address: createTextSchema('Address', MAX_ADDRESS_LENGTH),
});

export const termsStepSchema = z
  .object({
    rent: createRupeeSchema('Rent', MIN_RENT, MAX_RENT),
    deposit: createRupeeSchema('Deposit', 0, MAX_RENT * MAX_DEPOSIT_MULTIPLE),
    availableFrom: calendarDateSchema,
    amenities: createEnumSetSchema(AMENITIES),
    preferredGender: z.enum(PREFERRED_GENDERS),
    lifestylePrefs: lifestyleTagsSchema,
    /** Empty when the poster said that there are none, and null when the poster did not say. */
    extraCharges: z.array(extraChargeSchema).max(MAX_EXTRA_CHARGES).nullable().default(null),
    noticePeriodDays: z.int().min(0).max(MAX_NOTICE_PERIOD_DAYS).nullable().default(null),
    lockInMonths: z.int().min(0).max(MAX_LOCK_IN_MONTHS).nullable().default(null),
  })
  .refine(({ rent, deposit }) => deposit <= rent * MAX_DEPOSIT_MULTIPLE, {
    path: ['deposit'],
    error: `Deposit can be at most ${MAX_DEPOSIT_MULTIPLE} times the rent`,
    when: createFieldsGuard(['rent', 'deposit']),
  });

export const descriptionStepSchema = z.object({
  title: createTextSchema('Title', MAX_TITLE_LENGTH).min(1, 'Add a title'),
  description: createTextSchema('Description', MAX_DESCRIPTION_LENGTH),
});

const photoKeysSchema = z
  .array(photoKeySchema)
  .min(1, 'Add at least one photo')
  .max(MAX_LISTING_PHOTOS, `Add at most ${MAX_LISTING_PHOTOS} photos`)
  .refine((photoKeys) => new Set(photoKeys).size === photoKeys.length, 'Add each photo once');

export const listingInputSchema = termsStepSchema
  .safeExtend({
    ...basicsStepSchema.shape,
    ...locationStepSchema.shape,
    ...descriptionStepSchema.shape,
    /** The first photo is the cover. */
    photos: photoKeysSchema,
  })
  .overwrite((listing) =>
    listing.occupancy === 'shared' ? listing : { ...listing, peoplePerRoom: null },
  );
export type ListingInput = z.infer<typeof listingInputSchema>;
