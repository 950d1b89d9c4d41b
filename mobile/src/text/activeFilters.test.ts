import { EMPTY_LISTING_FILTERS, getCalendarDate } from '@barsati/domain';

import { describeActiveFilters } from './activeFilters';
import { formatShortDate } from './formats';

test("labels a past availableBy with today's date", () => {
  const filters = { ...EMPTY_LISTING_FILTERS, availableBy: '2020-02-29' };
  const expectedLabel = `By ${formatShortDate(getCalendarDate(Date.now()))}`;

  expect(describeActiveFilters(filters)).toMatchObject([{ label: expectedLabel }]);
});
