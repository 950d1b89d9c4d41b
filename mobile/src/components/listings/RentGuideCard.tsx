import type { RentGuideSubject } from '@barsati/domain';

export function RentGuideCard(_props: {
  subject: RentGuideSubject;
  rent: number | null;
  excludedListingId?: string;
}): null {
  return null;
}
