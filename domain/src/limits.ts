import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './time/durations';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const CODE_RESEND_INTERVAL_MS = 30 * SECOND_MS;
export const MAX_CODE_ATTEMPTS = 5;
export const MAX_HOURLY_CODES_PER_CONTACT = 5;
export const MAX_DAILY_CODES_PER_CONTACT = 10;
export const MAX_HOURLY_CODES_PER_IP_ADDRESS = 100;
export const MAX_CONTACT_LENGTH = 254;

export const MIN_NAME_LENGTH = 2;
export const MAX_NAME_LENGTH = 40;
export const MAX_BIO_LENGTH = 300;
export const MAX_LOCALITY_NAME_LENGTH = 80;

export const MIN_RENT = 500;
export const MAX_RENT = 1_000_000;
export const MAX_DEPOSIT_MULTIPLE = 10;
export const MAX_TITLE_LENGTH = 80;
export const MAX_DESCRIPTION_LENGTH = 2000;
export const MAX_ADDRESS_LENGTH = 300;
export const MAX_EXTRA_CHARGES = 6;
export const MAX_BEDROOM_COUNT = 5;
export const MAX_PEOPLE_PER_ROOM = 6;
export const MAX_NOTICE_PERIOD_DAYS = 180;
export const MAX_LOCK_IN_MONTHS = 24;
export const MAX_ACTIVE_LISTINGS = 5;
export const LISTING_CONFIRMATION_AGE_MS = 14 * DAY_MS;
export const LISTING_EXPIRY_AGE_MS = 21 * DAY_MS;
/** Reopening resets `publishedAt` only at this age, so that it cannot be used to stay on top. */
export const LISTING_REPUBLISH_AGE_MS = 14 * DAY_MS;

export const MAX_LISTING_PHOTOS = 10;
export const MAX_PHOTO_BYTES = 1_000_000;
export const MAX_PHOTO_WIDTH_PX = 1600;
export const MAX_PHOTO_PIXELS = 8_000_000;
export const UNUSED_UPLOAD_LIFETIME_MS = DAY_MS;

export const MAX_ACTIVE_REQUIREMENTS = 3;
export const MAX_REQUIREMENT_LOCALITIES = 3;
export const MAX_NOTE_LENGTH = 500;
export const REQUIREMENT_GRACE_DAYS = 30;

export const PAGE_SIZE = 20;
export const MIN_RADIUS_KM = 1;
export const MAX_RADIUS_KM = 25;
export const LOCALITY_RADIUS_KM = 5;
export const MAX_MAP_LISTINGS = 60;
/** A 3-character geohash cell spans 1.40625°, so the corners of a smaller box name all of its cells. */
export const MAX_MAP_SPAN_DEGREES = 1.4;
export const MAX_SAVED_SEARCHES = 5;
export const SEARCH_ALERT_INTERVAL_MS = HOUR_MS;

export const MAX_MESSAGE_LENGTH = 1000;
export const OPEN_THREAD_LEASE_MS = 30 * SECOND_MS;
export const MAX_VISIT_LEAD_DAYS = 60;
export const VISIT_REMINDER_LEAD_MS = 2 * HOUR_MS;

export const REPORTED_MESSAGE_COUNT = 20;
export const PURGE_DELAY_DAYS = 28;

export const DAILY_LIMITS = { posts: 20, conversations: 50, reports: 20, uploads: 200 } as const;
