import { select, takeEvery, type SagaGenerator } from 'typed-redux-saga';

import type { Services } from '../../../services/services';
import { draftRemoved, selectDraft, submissionRequested, uploadRetried } from '../../slices/draft';
import type { AccountFeature } from '../accountFeature';
import { runAndLogError } from '../runAndLogError';
import { restoreState } from '../storedState';
import { storedDraft, watchDraftChanges } from './draftStorage';
import { removeLocalPhotos, retryUpload } from './photoFiles';
import { watchStaleDraft } from './staleDraft';
import { submitListing } from './submitListing';

/** A discarded edit or a killed app can leave files that the draft does not use. */
function* removeOrphanedPhotos(userId: string, services: Services): SagaGenerator<void> {
  const draftKeys = (yield* select(selectDraft))?.values.photos ?? [];
  const localKeys = services.photoService.listLocalKeys(userId);
  const orphanedKeys = localKeys.filter((photoKey) => !draftKeys.includes(photoKey));
  yield* removeLocalPhotos(services, orphanedKeys);
}

export const postingFeature: AccountFeature = {
  restore: (userId) => restoreState(userId, storedDraft),
  *run(userId, services) {
    yield* watchDraftChanges(userId);
    yield* watchStaleDraft();
    yield* takeEvery(submissionRequested, ({ payload }) => submitListing(services, payload));
    yield* takeEvery(uploadRetried, ({ payload }) => retryUpload(services, payload));
    yield* takeEvery(draftRemoved, ({ payload }) =>
      removeLocalPhotos(services, payload.values.photos),
    );
    yield* runAndLogError('Removing orphaned photos', () => removeOrphanedPhotos(userId, services));
  },
  cleanUp: (userId, services) =>
    removeLocalPhotos(services, services.photoService.listLocalKeys(userId)),
};
