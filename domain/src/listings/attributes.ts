export const PROPERTY_TYPES = ['flat', 'room', 'pg'] as const;
export type PropertyType = (typeof PROPERTY_TYPES)[number];

export const OCCUPANCIES = ['single', 'shared'] as const;
export type Occupancy = (typeof OCCUPANCIES)[number];

export const FURNISHINGS = ['full', 'semi', 'unfurnished'] as const;
export type Furnishing = (typeof FURNISHINGS)[number];

export const AMENITIES = [
  'wifi',
  'ac',
  'parking',
  'washing_machine',
  'power_backup',
  'meals',
  'lift',
] as const;
export type Amenity = (typeof AMENITIES)[number];

export const PREFERRED_GENDERS = ['any', 'female', 'male'] as const;
export type PreferredGender = (typeof PREFERRED_GENDERS)[number];

export const POSTER_ROLES = ['owner', 'resident'] as const;
export type PosterRole = (typeof POSTER_ROLES)[number];

export const CHARGE_TYPES = [
  'maintenance',
  'electricity',
  'food',
  'cook',
  'setup',
  'painting',
] as const;
export type ChargeType = (typeof CHARGE_TYPES)[number];

export const CHARGE_FREQUENCIES = ['monthly', 'one_time'] as const;
export type ChargeFrequency = (typeof CHARGE_FREQUENCIES)[number];
