import type { RentGuide } from '@barsati/domain';

const MEDIAN_PERCENT = 50;

/**
 * The position of `rent` on the bar, from 0 to 100. Each half of the bar has its own linear scale,
 * so the median is always at the centre, and one extreme rent cannot compress the other half.
 */
export function computeBarPercent(rent: number, { min, median, max }: RentGuide): number {
  if (rent === median) return MEDIAN_PERCENT;
  if (rent <= min) return 0;
  if (rent >= max) return 100;
  const halfRange = rent < median ? median - min : max - median;
  return MEDIAN_PERCENT * (1 + (rent - median) / halfRange);
}
