import { all } from 'typed-redux-saga';

import {
  cachedResultsRestored,
  cachedResultsSchema,
  criteriaRestored,
  searchCriteriaSchema,
  selectCachedResults,
  selectSearchCriteria,
} from '../slices/search';
import type { AccountFeature } from './accountFeature';
import { persistCache, restoreState } from './storedState';

const storedCriteria = {
  key: 'searchCriteria',
  schema: searchCriteriaSchema,
  selectValue: selectSearchCriteria,
  createRestoreAction: criteriaRestored,
};

const storedResults = {
  key: 'searchResults',
  schema: cachedResultsSchema,
  selectValue: selectCachedResults,
  createRestoreAction: cachedResultsRestored,
};

export const searchFeature: AccountFeature = {
  *restore(userId) {
    yield* all([restoreState(userId, storedCriteria), restoreState(userId, storedResults)]);
  },
  *run(userId) {
    yield* all([persistCache(userId, storedCriteria), persistCache(userId, storedResults)]);
  },
};
