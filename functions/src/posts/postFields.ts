import { LISTING_REPUBLISH_AGE_MS, type Listing, type Requirement } from '@barsati/domain';
import { Timestamp, type DocumentData } from 'firebase-admin/firestore';

export function buildNewPostFields(currentTime: number): DocumentData {
  const timestamp = Timestamp.fromMillis(currentTime);
  return {
    status: 'active',
    hiddenReason: null,
    createdAt: timestamp,
    updatedAt: timestamp,
    publishedAt: timestamp,
  };
}

export function buildStatusFields<Post extends Listing | Requirement>(
  post: Post,
  status: Post['status'],
  currentTime: number,
): DocumentData {
  const updatedAt = Timestamp.fromMillis(currentTime);
  const isRepublished =
    status === 'active' && currentTime - post.publishedAt >= LISTING_REPUBLISH_AGE_MS;
  return { status, updatedAt, ...(isRepublished && { publishedAt: updatedAt }) };
}
