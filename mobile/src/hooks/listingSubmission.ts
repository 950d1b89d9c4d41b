import { MAX_ACTIVE_LISTINGS, type ListingInput } from '@barsati/domain';
import { useCallback } from 'react';

import type { Failure } from '../api/failure';
import {
  selectSubmission,
  submissionCleared,
  submissionRequested,
  uploadRetried,
  type SubmissionRequest,
} from '../store/slices/draft';
import { useGetOwnListingsQuery } from './listings';
import { useAppDispatch, useAppSelector } from './store';

export { useGetEditableListingQuery } from '../store/endpoints/editableListing';

export interface ListingSubmission {
  isPending: boolean;
  isSuccess: boolean;
  failure: Failure | undefined;
  submitListing: (listing: ListingInput) => void;
  /** Forgets the result, or cancels a pending submission. Its identity is stable. */
  clearSubmission: () => void;
  retryUpload: (photoKey: string) => void;
}

export function useListingSubmission(
  mode: SubmissionRequest['mode'],
  listingId: string,
): ListingSubmission {
  const dispatch = useAppDispatch();
  const submission = useAppSelector((state) => selectSubmission(state, mode, listingId));
  const clearSubmission = useCallback(() => {
    dispatch(submissionCleared(listingId));
  }, [dispatch, listingId]);

  return {
    isPending: submission?.status === 'pending',
    isSuccess: submission?.status === 'succeeded',
    failure: submission?.failure,
    submitListing: (listing) => dispatch(submissionRequested({ mode, listingId, listing })),
    clearSubmission,
    retryUpload(photoKey) {
      if (submission?.status === 'failed') clearSubmission();
      dispatch(uploadRetried(photoKey));
    },
  };
}

/** Does not count `listingId` itself, which is already active when the reply to its publish was lost. */
export function useIsAtListingLimit(listingId: string): boolean {
  const { data: listings = [] } = useGetOwnListingsQuery();
  const otherListings = listings.filter(
    ({ id, status }) => status === 'active' && id !== listingId,
  );
  return otherListings.length >= MAX_ACTIVE_LISTINGS;
}
