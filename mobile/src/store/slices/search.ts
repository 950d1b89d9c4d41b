import {
  EMPTY_LISTING_FILTERS,
  listingFiltersSchema,
  listingSchema,
  listingSearchSchema,
  localitySchema,
  PAGE_SIZE,
  radiusKmSchema,
  type ListingFilters,
  type Locality,
} from '@barsati/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { listingEndpoints } from '../endpoints/listings';

const MAX_RECENT_LOCALITIES = 5;
const MAX_CACHED_LISTINGS = 3 * PAGE_SIZE;

export const searchCriteriaSchema = z.object({
  /** Null stands for the profile's city. */
  center: localitySchema.nullable(),
  /** Null until the user sets a radius, and again after a change to a whole city. */
  radiusKm: radiusKmSchema.nullable(),
  filters: listingFiltersSchema,
  recentLocalities: z.array(localitySchema),
});
type SearchCriteria = z.infer<typeof searchCriteriaSchema>;

export const cachedResultsSchema = z
  .object({ search: listingSearchSchema, listings: z.array(listingSchema), fetchedAt: z.number() })
  .nullable();
type CachedResults = z.infer<typeof cachedResultsSchema>;

const initialState: { criteria: SearchCriteria; cachedResults: CachedResults } = {
  criteria: { center: null, radiusKm: null, filters: EMPTY_LISTING_FILTERS, recentLocalities: [] },
  cachedResults: null,
};

export const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    centerChanged({ criteria }, { payload: center }: PayloadAction<Locality | null>) {
      criteria.center = center;
      const isWholeCity = center === null || center.name === center.city;
      if (isWholeCity) criteria.radiusKm = null;
    },
    /** Keeps the radius, although a position far from any locality has its town's name. */
    userLocated({ criteria }, { payload: center }: PayloadAction<Locality>) {
      criteria.center = center;
    },
    radiusChanged({ criteria }, { payload: radiusKm }: PayloadAction<number | null>) {
      criteria.radiusKm = radiusKm;
    },
    filtersChanged({ criteria }, { payload: changes }: PayloadAction<Partial<ListingFilters>>) {
      Object.assign(criteria.filters, changes);
    },
    localitySearched({ criteria }, { payload: locality }: PayloadAction<Locality>) {
      const otherLocalities = criteria.recentLocalities.filter(
        ({ name, city }) => name !== locality.name || city !== locality.city,
      );
      criteria.recentLocalities = [locality, ...otherLocalities].slice(0, MAX_RECENT_LOCALITIES);
    },
    criteriaRestored(state, { payload: criteria }: PayloadAction<SearchCriteria>) {
      state.criteria = criteria;
    },
    cachedResultsRestored(state, { payload: cachedResults }: PayloadAction<CachedResults>) {
      state.cachedResults = cachedResults;
    },
  },
  extraReducers(builder) {
    builder.addMatcher(
      listingEndpoints.searchListings.matchFulfilled,
      (state, { payload, meta }) => {
        state.cachedResults = {
          search: meta.arg.originalArgs.search,
          listings: payload.pages.flatMap((page) => page.items).slice(0, MAX_CACHED_LISTINGS),
          fetchedAt: meta.fulfilledTimeStamp,
        };
      },
    );
  },
  selectors: {
    selectSearchCriteria: (state) => state.criteria,
    selectCachedResults: (state) => state.cachedResults,
  },
});

export const {
  centerChanged,
  userLocated,
  radiusChanged,
  filtersChanged,
  localitySearched,
  criteriaRestored,
  cachedResultsRestored,
} = searchSlice.actions;
export const { selectSearchCriteria, selectCachedResults } = searchSlice.selectors;
