import { z } from 'zod';

import { cityNameSchema } from '../geometry/locality';
import { MAX_BIO_LENGTH, MAX_NAME_LENGTH, MIN_NAME_LENGTH } from '../limits';
import { createTextSchema } from '../text/textSchema';
import { instantSchema, optionalInstantSchema } from '../time/instant';
import { optionalBudgetSchema } from './budget';
import { lifestyleTagsSchema } from './lifestyle';

export const GENDERS = ['female', 'male', 'other'] as const;
export type Gender = (typeof GENDERS)[number];

export const OCCUPATIONS = ['student', 'professional', 'other'] as const;
export type Occupation = (typeof OCCUPATIONS)[number];

/** The profile form. Its budget is stored in the private settings, and the rest in the profile. */
export const profileInputSchema = optionalBudgetSchema.safeExtend({
  name: createTextSchema('Name', MAX_NAME_LENGTH).min(
    MIN_NAME_LENGTH,
    `Name must have at least ${MIN_NAME_LENGTH} characters`,
  ),
  gender: z.enum(GENDERS).nullable(),
  occupation: z.enum(OCCUPATIONS).nullish().pipe(z.enum(OCCUPATIONS, 'Choose what you do')),
  city: cityNameSchema,
  bio: createTextSchema('Bio', MAX_BIO_LENGTH),
  lifestyleTags: lifestyleTagsSchema,
});
export type ProfileInput = z.infer<typeof profileInputSchema>;

export const profileSchema = z.object({
  id: z.string(),
  /** Empty before Profile Setup and after deletion. */
  name: z.string(),
  gender: z.enum(GENDERS).nullable(),
  occupation: z.enum(OCCUPATIONS).nullable(),
  city: z.string(),
  bio: z.string(),
  lifestyleTags: lifestyleTagsSchema,
  photoKey: z.string().nullable(),
  contactType: z.enum(['email', 'phone']),
  isModerator: z.boolean(),
  createdAt: instantSchema,
  suspendedAt: optionalInstantSchema,
  deletedAt: optionalInstantSchema,
});
export type Profile = z.infer<typeof profileSchema>;
