import { computeAreaIndex, computeGeohash3, type Listing, type Requirement } from '@barsati/domain';
import { Timestamp, type DocumentData } from 'firebase-admin/firestore';

const INSTANT_FIELD = /At$|^lastRead[AB]$/;

/** The inverse of `parseDocument`: drops `id` and turns the top-level instants into timestamps. */
export function toDocumentData({ id, ...fields }: { id: string }): DocumentData {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      INSTANT_FIELD.test(name) && typeof value === 'number' ? Timestamp.fromMillis(value) : value,
    ]),
  );
}

export function toListingData(listing: Listing): DocumentData {
  return { ...toDocumentData(listing), geohash3: computeGeohash3(listing) };
}

export function toRequirementData(requirement: Requirement): DocumentData {
  return { ...toDocumentData(requirement), ...computeAreaIndex(requirement.localities) };
}
