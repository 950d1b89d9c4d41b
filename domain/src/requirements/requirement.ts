import { z } from 'zod';

import { budgetSchema } from '../account/budget';
import { lifestyleTagsSchema } from '../account/lifestyle';
import { GENDERS } from '../account/profile';
import { coordinatesSchema } from '../geometry/geometry';
import { localityNameSchema } from '../geometry/locality';
import { MAX_NOTE_LENGTH, MAX_REQUIREMENT_LOCALITIES } from '../limits';
import { OCCUPANCIES, PROPERTY_TYPES } from '../listings/attributes';
import { hiddenReasonSchema } from '../moderation/report';
import { createTextSchema } from '../text/textSchema';
import { calendarDateSchema } from '../time/calendarDate';
import { instantSchema } from '../time/instant';

export const requirementInputSchema = budgetSchema.safeExtend({
  localities: z
    .array(coordinatesSchema.extend({ name: localityNameSchema }))
    .min(1, 'Add at least one locality')
    .max(MAX_REQUIREMENT_LOCALITIES, `Add at most ${MAX_REQUIREMENT_LOCALITIES} localities`),
  propertyType: z.enum(PROPERTY_TYPES).nullable().default(null),
  occupancy: z.enum(OCCUPANCIES).nullable().default(null),
  moveInDate: calendarDateSchema,
  lifestyleTags: lifestyleTagsSchema,
  note: createTextSchema('Note', MAX_NOTE_LENGTH),
});
export type RequirementInput = z.infer<typeof requirementInputSchema>;
export type RequirementFormValues = z.input<typeof requirementInputSchema>;

export const requirementSchema = z.object({
  ...requirementInputSchema.shape,
  id: z.string(),
  userId: z.string(),
  /** The server's copy of the profile's gender, so that a filter reads no profiles. */
  gender: z.enum(GENDERS).nullable().default(null),
  status: z.enum(['active', 'closed', 'hidden']),
  hiddenReason: hiddenReasonSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
  /** The sort key of search. */
  publishedAt: instantSchema,
});
export type Requirement = z.infer<typeof requirementSchema>;
export type RequirementStatus = Requirement['status'];
