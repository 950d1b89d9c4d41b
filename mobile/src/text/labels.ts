import type {
  Amenity,
  ChargeType,
  Furnishing,
  Gender,
  LifestyleTag,
  Occupancy,
  Occupation,
  PosterRole,
  PreferredGender,
  PropertyType,
} from '@barsati/domain';

import type { ChoiceOption, IconName } from '../components/ui';

type LabelTable<Value extends string> = Record<Value, { label: string; icon?: IconName }>;
type IconLabelTable<Value extends string> = Record<Value, { label: string; icon: IconName }>;

export function buildOptions<Value extends string>(
  values: readonly Value[],
  labelTable: LabelTable<Value>,
): ChoiceOption<Value>[] {
  return values.map((value) => ({ value, ...labelTable[value] }));
}

export const PROPERTY_TYPE_LABELS: IconLabelTable<PropertyType> = {
  flat: { label: 'Flat', icon: 'business-outline' },
  room: { label: 'Room', icon: 'bed-outline' },
  pg: { label: 'PG', icon: 'restaurant-outline' },
};

export const OCCUPANCY_LABELS: IconLabelTable<Occupancy> = {
  single: { label: 'Single', icon: 'person-outline' },
  shared: { label: 'Shared', icon: 'people-outline' },
};

export const FURNISHING_LABELS: LabelTable<Furnishing> = {
  full: { label: 'Fully' },
  semi: { label: 'Semi' },
  unfurnished: { label: 'Unfurnished' },
};

/** For text that has no "Furnishing" heading above it. */
export const FURNISHING_DESCRIPTIONS: Record<Furnishing, string> = {
  full: 'Fully furnished',
  semi: 'Semi-furnished',
  unfurnished: 'Unfurnished',
};

export const AMENITY_LABELS: IconLabelTable<Amenity> = {
  wifi: { label: 'WiFi', icon: 'wifi-outline' },
  ac: { label: 'AC', icon: 'snow-outline' },
  parking: { label: 'Parking', icon: 'car-outline' },
  washing_machine: { label: 'Washing machine', icon: 'shirt-outline' },
  power_backup: { label: 'Power backup', icon: 'flash-outline' },
  meals: { label: 'Meals', icon: 'restaurant-outline' },
  lift: { label: 'Lift', icon: 'swap-vertical-outline' },
};

export const PREFERRED_GENDER_LABELS: LabelTable<PreferredGender> = {
  any: { label: 'Anyone' },
  female: { label: 'Women' },
  male: { label: 'Men' },
};

export function formatExclusiveGender(gender: 'female' | 'male'): string {
  return `${PREFERRED_GENDER_LABELS[gender].label} only`;
}

export function formatBedroomCount(bedroomCount: number): string {
  return bedroomCount === 0 ? '1 RK' : `${bedroomCount} BHK`;
}

export const POSTER_ROLE_LABELS: LabelTable<PosterRole> = {
  owner: { label: 'Owner' },
  resident: { label: 'Lives here' },
};

export const CHARGE_TYPE_LABELS: LabelTable<ChargeType> = {
  maintenance: { label: 'Maintenance' },
  electricity: { label: 'Electricity' },
  food: { label: 'Food' },
  cook: { label: 'Cook' },
  setup: { label: 'Set-up' },
  painting: { label: 'Painting' },
};

export const GENDER_LABELS: LabelTable<Gender> = {
  female: { label: 'Woman' },
  male: { label: 'Man' },
  other: { label: 'Other gender' },
};

export const OCCUPATION_LABELS: LabelTable<Occupation> = {
  student: { label: 'Student', icon: 'school-outline' },
  professional: { label: 'Professional', icon: 'briefcase-outline' },
  other: { label: 'Other' },
};

export const LIFESTYLE_TAG_LABELS: IconLabelTable<LifestyleTag> = {
  veg: { label: 'Veg', icon: 'leaf-outline' },
  non_veg: { label: 'Non-veg', icon: 'fish-outline' },
  wfh: { label: 'Work from home', icon: 'laptop-outline' },
  pet_lover: { label: 'Pet lover', icon: 'paw-outline' },
  early_sleeper: { label: 'Early sleeper', icon: 'moon-outline' },
  night_owl: { label: 'Night owl', icon: 'cloudy-night-outline' },
  non_smoker: { label: 'Non-smoker', icon: 'ban-outline' },
  smoker: { label: 'Smoker', icon: 'flame-outline' },
  no_alcohol: { label: 'No alcohol', icon: 'cafe-outline' },
  fitness: { label: 'Fitness', icon: 'barbell-outline' },
  social: { label: 'Social', icon: 'happy-outline' },
  quiet: { label: 'Quiet', icon: 'volume-mute-outline' },
  tidy: { label: 'Tidy', icon: 'sparkles-outline' },
};
