import {
  DAY_MS,
  getCalendarDate,
  listingSchema,
  type Listing,
  type ListingInput,
  type Profile,
  type Requirement,
  type RequirementInput,
} from '@barsati/domain';
import { createHash, randomUUID } from 'node:crypto';

const KORAMANGALA = { lat: 12.935, lng: 77.625 };

/** A valid UUID that is the same for the same `name`. */
export function buildStableId(name: string): string {
  const hash = createHash('sha256').update(name).digest('hex');
  return hash.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

export function buildPhotoKey(ownerId: string): string {
  return `${ownerId}/${randomUUID()}`;
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: randomUUID(),
    name: 'Ananya Rao',
    gender: null,
    occupation: 'professional',
    city: 'Bengaluru',
    bio: '',
    lifestyleTags: [],
    photoKey: null,
    contactType: 'email',
    isModerator: false,
    createdAt: Date.now(),
    suspendedAt: null,
    deletedAt: null,
    ...overrides,
  };
}

/** Valid for `publishListing` once `photos` names an uploaded photo. */
export function buildListingInput(overrides: Partial<ListingInput> = {}): ListingInput {
  return {
    propertyType: 'room',
    occupancy: 'single',
    furnishing: 'semi',
    posterRole: null,
    bedroomCount: null,
    peoplePerRoom: null,
    hasAttachedBathroom: null,
    ...KORAMANGALA,
    locality: 'Koramangala',
    city: 'Bengaluru',
    address: '12, 4th Cross',
    rent: 12_000,
    deposit: 0,
    availableFrom: getCalendarDate(Date.now() + 7 * DAY_MS),
    amenities: [],
    preferredGender: 'any',
    lifestylePrefs: [],
    extraCharges: null,
    noticePeriodDays: null,
    lockInMonths: null,
    title: 'Sunny room with a balcony',
    description: '',
    photos: [],
    ...overrides,
  };
}

export function buildListing(overrides: Partial<Listing> = {}): Listing {
  const { ownerId = randomUUID(), publishedAt = Date.now() } = overrides;
  return listingSchema.parse({
    ...buildListingInput({ photos: [buildPhotoKey(ownerId)] }),
    id: randomUUID(),
    ownerId,
    status: 'active',
    createdAt: publishedAt,
    updatedAt: publishedAt,
    publishedAt,
    confirmedAt: publishedAt,
    ...overrides,
  });
}

export function buildRequirementInput(overrides: Partial<RequirementInput> = {}): RequirementInput {
  return {
    budgetMin: 8000,
    budgetMax: 15_000,
    localities: [{ name: 'Koramangala', ...KORAMANGALA }],
    propertyType: null,
    occupancy: null,
    moveInDate: getCalendarDate(Date.now() + 14 * DAY_MS),
    lifestyleTags: [],
    note: '',
    ...overrides,
  };
}

export function buildRequirement(overrides: Partial<Requirement> = {}): Requirement {
  const { publishedAt = Date.now() } = overrides;
  return {
    ...buildRequirementInput(),
    id: randomUUID(),
    userId: randomUUID(),
    gender: null,
    status: 'active',
    hiddenReason: null,
    createdAt: publishedAt,
    updatedAt: publishedAt,
    publishedAt,
    ...overrides,
  };
}
