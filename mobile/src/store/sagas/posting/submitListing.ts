import type { Action } from '@reduxjs/toolkit';
import { call, put, race, select, take, type SagaGenerator } from 'typed-redux-saga';

import { toFailure } from '../../../api/failure';
import type { Services } from '../../../services/services';
import { baseApi } from '../../endpoints/baseApi';
import {
  publishAttempted,
  selectDraft,
  selectUploads,
  submissionCleared,
  submissionFinished,
  uploadChanged,
  type SubmissionRequest,
} from '../../slices/draft';
import { removeLocalPhotos, uploadLocalPhotos } from './photoFiles';
import { removeMatchingDraft } from './staleDraft';

function* saveListing(
  { backend }: Services,
  { mode, ...payload }: SubmissionRequest,
): SagaGenerator<void> {
  if (mode === 'publish') {
    const isFirstAttempt = (yield* select(selectDraft))?.publishAttemptCount === 0;
    yield* put(publishAttempted());
    yield* call(() => backend.callFunction('publishListing', payload));
    if (isFirstAttempt) return;
  }
  // After a lost reply the listing exists, and publishListing succeeds without applying new edits.
  yield* call(() => backend.callFunction('updateListing', payload));
}

/** The server removes an upload that nothing has used for a day, and a deleted listing's photos. */
function* saveWithPhotoRecovery(
  services: Services,
  request: SubmissionRequest,
): SagaGenerator<void> {
  try {
    yield* saveListing(services, request);
  } catch (error) {
    const failure = toFailure(error);
    if (failure.reason !== 'photo_missing') throw error;

    const { photoKeys = [] } = failure;
    const lostKeys = photoKeys.filter((key) => services.photoService.getLocalUri(key) === null);
    for (const photoKey of lostKeys)
      yield* put(uploadChanged({ photoKey, status: 'failed', failure }));
    if (lostKeys.length > 0) throw error;

    yield* uploadLocalPhotos(services, photoKeys);
    yield* saveListing(services, request);
  }
}

function* runSubmission(services: Services, request: SubmissionRequest): SagaGenerator<void> {
  const { mode, listingId, listing } = request;
  try {
    const uploads = yield* select(selectUploads);
    const pendingKeys = listing.photos.filter((key) => uploads[key]?.status !== 'uploaded');
    yield* uploadLocalPhotos(services, pendingKeys);
    yield* saveWithPhotoRecovery(services, request);
  } catch (error) {
    const failure = toFailure(error);
    if (failure.reason === 'unknown') console.error(`Submission of ${listingId} failed`, error);
    yield* put(submissionFinished({ mode, listingId, status: 'failed', failure }));
    return;
  }

  yield* removeMatchingDraft([listingId]);
  yield* removeLocalPhotos(services, listing.photos);
  yield* put(submissionFinished({ mode, listingId, status: 'succeeded' }));
}

/** Uploads the photos and then saves the listing, unless `submissionCleared` cancels it. */
export function* submitListing(
  services: Services,
  request: SubmissionRequest,
): SagaGenerator<void> {
  const isCancellation = (action: Action): boolean =>
    submissionCleared.match(action) && action.payload === request.listingId;
  yield* race([call(runSubmission, services, request), take(isCancellation)]);
  // A failed or cancelled request can also have reached the server.
  yield* put(baseApi.util.invalidateTags(['Listings']));
}
