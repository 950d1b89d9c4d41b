import { createEnumSetSchema } from '../enumSet';

export const LIFESTYLE_TAGS = [
  'veg',
  'non_veg',
  'wfh',
  'pet_lover',
  'early_sleeper',
  'night_owl',
  'non_smoker',
  'smoker',
  'no_alcohol',
  'fitness',
  'social',
  'quiet',
  'tidy',
] as const;
export type LifestyleTag = (typeof LIFESTYLE_TAGS)[number];

const OPPOSITE_PAIRS: LifestyleTag[][] = [
  ['veg', 'non_veg'],
  ['early_sleeper', 'night_owl'],
  ['non_smoker', 'smoker'],
  ['social', 'quiet'],
];

function areOppositeTags(first: LifestyleTag, second: LifestyleTag): boolean {
  return (
    first !== second && OPPOSITE_PAIRS.some((pair) => pair.includes(first) && pair.includes(second))
  );
}

/** Of each opposite pair in `tags`, keeps the one that was selected last. */
export function removeOppositeTags(tags: LifestyleTag[]): LifestyleTag[] {
  return tags.filter(
    (tag, index) => !tags.slice(index + 1).some((laterTag) => areOppositeTags(tag, laterTag)),
  );
}

export const lifestyleTagsSchema =
  createEnumSetSchema(LIFESTYLE_TAGS).overwrite(removeOppositeTags);
