import { Timestamp, type DocumentSnapshot } from 'firebase-admin/firestore';

const EPOCH = new Timestamp(0, 0);

/** The field at full precision, which the domain's instants lack. A null field is the epoch. */
export function getTimestamp(snapshot: DocumentSnapshot, fieldName: string): Timestamp {
  const value: unknown = snapshot.get(fieldName);
  return value instanceof Timestamp ? value : EPOCH;
}

/** Positive when `first` is later than `second`, and 0 when they are equal. */
export function compareTimestamps(first: Timestamp, second: Timestamp): number {
  return first.seconds - second.seconds || first.nanoseconds - second.nanoseconds;
}
