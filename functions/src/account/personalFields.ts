import type { Profile } from '@barsati/domain';

/** The profile's personal fields before Profile Setup and after deletion. */
export const EMPTY_PERSONAL_FIELDS = {
  name: '',
  gender: null,
  occupation: null,
  city: '',
  bio: '',
  lifestyleTags: [],
  photoKey: null,
} satisfies Partial<Profile>;
