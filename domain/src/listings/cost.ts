import type { ChargeFrequency } from './attributes';
import type { Listing } from './listing';
import type { ExtraCharge } from './listingInput';

export interface ListingCost {
  monthlyExtras: number;
  monthlyTotal: number;
  /** The first month with its extras, the deposit and the one-time charges. */
  moveInTotal: number;
}

function sumCharges(charges: ExtraCharge[] | null, frequency: ChargeFrequency): number {
  return (charges ?? [])
    .filter((charge) => charge.frequency === frequency)
    .reduce((total, charge) => total + charge.amount, 0);
}

export function computeListingCost({
  rent,
  deposit,
  extraCharges,
}: Pick<Listing, 'rent' | 'deposit' | 'extraCharges'>): ListingCost {
  const monthlyExtras = sumCharges(extraCharges, 'monthly');
  const monthlyTotal = rent + monthlyExtras;
  return {
    monthlyExtras,
    monthlyTotal,
    moveInTotal: monthlyTotal + deposit + sumCharges(extraCharges, 'one_time'),
  };
}

/** The text after a rent. The rent of a shared room or PG is per person. */
export function getRentUnitLabel({
  propertyType,
  occupancy,
}: Pick<Listing, 'propertyType' | 'occupancy'>): string {
  return occupancy === 'shared' && propertyType !== 'flat' ? '/month per person' : '/month';
}
