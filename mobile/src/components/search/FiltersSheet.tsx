import { EMPTY_LISTING_FILTERS, listingSearchSchema, type ListingSearch } from '@barsati/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { getDefaultRadiusKm, useCurrentSearch, useSearchActions } from '../../hooks/searchCriteria';
import { Sheet } from '../ui';
import { FilterActions } from './FilterActions';
import { FilterFields } from './FilterFields';

interface FiltersSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function FiltersSheet({ isOpen, onClose }: FiltersSheetProps): ReactElement {
  const search = useCurrentSearch();
  const { changeFilters, setRadiusKm } = useSearchActions();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(listingSearchSchema),
    values: search,
  });

  function applyFilters({ filters, radiusKm }: ListingSearch): void {
    changeFilters(filters);
    // An untouched radius keeps following the kind of centre.
    if (radiusKm !== search.radiusKm) setRadiusKm(radiusKm);
    onClose();
  }

  function resetFilters(): void {
    changeFilters(EMPTY_LISTING_FILTERS);
    setRadiusKm(null);
    reset({
      ...search,
      radiusKm: getDefaultRadiusKm(search.center),
      filters: EMPTY_LISTING_FILTERS,
    });
  }

  function cancelChanges(): void {
    reset(search);
    onClose();
  }

  const footer = <FilterActions onReset={resetFilters} onApply={handleSubmit(applyFilters)} />;

  return (
    <Sheet isOpen={isOpen} onClose={cancelChanges} title="Filters" footer={footer} isFullHeight>
      <FilterFields control={control} />
    </Sheet>
  );
}
