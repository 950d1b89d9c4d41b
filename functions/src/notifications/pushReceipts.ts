import { DAY_MS } from '@barsati/domain';
import { Timestamp, type DocumentData, type DocumentReference } from 'firebase-admin/firestore';

/** Longer than the period in which a failed trigger is retried. */
const RECEIPT_LIFETIME_MS = 14 * DAY_MS;

/** A receipt is committed before its push is sent, so that a repeated event sends nothing. */
export function getPushReceiptRef(
  parentRef: DocumentReference,
  receiptId: string,
): DocumentReference {
  return parentRef.collection('pushReceipts').doc(receiptId);
}

export function buildPushReceipt(currentTime: number): DocumentData {
  return { expiresAt: Timestamp.fromMillis(currentTime + RECEIPT_LIFETIME_MS) };
}
