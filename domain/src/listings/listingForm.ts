import { z } from 'zod';

import { photoKeySchema } from '../ids';
import { createAllowedDateSchema } from '../time/calendarDate';
import { CHARGE_FREQUENCIES, CHARGE_TYPES } from './attributes';
import type { Listing, ListingLocation } from './listing';
import {
  basicsStepSchema,
  listingInputSchema,
  termsStepSchema,
  type ListingInput,
} from './listingInput';

const rawAmountSchema = z.union([z.string(), z.number()]);
const rawChargeSchema = z.object({
  type: z.enum(CHARGE_TYPES),
  amount: rawAmountSchema,
  frequency: z.enum(CHARGE_FREQUENCIES),
});

/** The values of an unfinished form: a field can be missing, and text is kept as it was typed. */
export const draftValuesSchema = z
  .object({
    ...basicsStepSchema.shape,
    ...termsStepSchema.shape,
    lat: z.number(),
    lng: z.number(),
    locality: z.string(),
    city: z.string(),
    address: z.string(),
    rent: rawAmountSchema,
    deposit: rawAmountSchema,
    extraCharges: z.array(rawChargeSchema).nullable(),
    title: z.string(),
    description: z.string(),
  })
  .partial()
  .extend({ photos: z.array(photoKeySchema) });
export type DraftValues = z.infer<typeof draftValuesSchema>;

export type ListingFormValues = z.input<typeof listingInputSchema>;

/** As `listingInputSchema`. An empty deposit is 0, and only `storedDate` can be in the past. */
export function createListingFormSchema(
  storedDate?: string,
): z.ZodType<ListingInput, ListingFormValues> {
  return listingInputSchema.safeExtend({
    deposit: rawAmountSchema
      .transform((amount) => (String(amount).trim() === '' ? 0 : amount))
      .pipe(termsStepSchema.shape.deposit),
    availableFrom: createAllowedDateSchema(storedDate),
  });
}

export function createEmptyDraftValues(today: string): DraftValues {
  return {
    posterRole: null,
    bedroomCount: null,
    peoplePerRoom: null,
    hasAttachedBathroom: null,
    locality: '',
    city: '',
    address: '',
    rent: '',
    deposit: '',
    availableFrom: today,
    amenities: [],
    preferredGender: 'any',
    lifestylePrefs: [],
    extraCharges: null,
    noticePeriodDays: null,
    lockInMonths: null,
    title: '',
    description: '',
    photos: [],
  };
}

/** Takes the exact pin from `location`, since the coordinates of `listing` are approximate. */
export function toDraftValues(listing: Listing, location: ListingLocation | null): DraftValues {
  return draftValuesSchema.parse({
    ...listing,
    address: '',
    ...location,
    rent: String(listing.rent),
    deposit: String(listing.deposit),
  });
}
