import type { Locality } from '@barsati/domain';
import { useState, type ReactElement } from 'react';

import { LocalitySheet } from '../../components/search/LocalitySheet';
import { Banner } from '../../components/ui';
import { useSearchActions } from '../../hooks/searchCriteria';

export function SetLocationBanner({ center }: { center: Locality }): ReactElement {
  const { setCenter } = useSearchActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Banner
        icon="navigate-outline"
        message={`Showing ${center.name}`}
        action={{ label: 'Set location', onPress: () => setIsSheetOpen(true) }}
      />
      <LocalitySheet
        isOpen={isSheetOpen}
        cityName={center.city}
        onSelect={setCenter}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
