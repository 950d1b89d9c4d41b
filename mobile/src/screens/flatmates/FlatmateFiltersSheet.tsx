import {
  EMPTY_REQUIREMENT_FILTERS,
  GENDERS,
  getBudgetFilterFields,
  MAX_RADIUS_KM,
  MIN_RADIUS_KM,
  requirementFilterFormSchema,
  type RequirementFilterForm,
  type RequirementFilters,
} from '@barsati/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';

import { LifestyleTagsField } from '../../components/people/LifestyleTagsField';
import { RupeeRangeFields } from '../../components/RupeeRangeFields';
import { FilterActions } from '../../components/search/FilterActions';
import { Sheet, SingleChoiceChips, Slider } from '../../components/ui';
import { useFieldProps } from '../../hooks/forms';
import { getDefaultRadiusKm, useCurrentSearch, useSearchActions } from '../../hooks/searchCriteria';
import { buildOptions, GENDER_LABELS } from '../../text/labels';

const GENDER_OPTIONS = buildOptions(GENDERS, GENDER_LABELS);

function buildFormValues(
  { budget, gender, tags }: RequirementFilters,
  radiusKm: number,
): z.input<typeof requirementFilterFormSchema> {
  return { budget: getBudgetFilterFields(budget), gender, tags, radiusKm };
}

interface FlatmateFiltersSheetProps {
  isOpen: boolean;
  filters: RequirementFilters;
  onChange: (filters: RequirementFilters) => void;
  onClose: () => void;
}

export function FlatmateFiltersSheet({
  isOpen,
  filters,
  onChange,
  onClose,
}: FlatmateFiltersSheetProps): ReactElement {
  const search = useCurrentSearch();
  const { setRadiusKm } = useSearchActions();
  const values = buildFormValues(filters, search.radiusKm);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(requirementFilterFormSchema),
    values,
  });
  const genderField = useFieldProps(control, 'gender');
  const radiusField = useFieldProps(control, 'radiusKm');
  const tagsField = useFieldProps(control, 'tags');

  function applyFilters({ radiusKm, ...changes }: RequirementFilterForm): void {
    onChange({ ...filters, ...changes });
    if (radiusKm !== search.radiusKm) setRadiusKm(radiusKm);
    onClose();
  }

  function resetFilters(): void {
    onChange(EMPTY_REQUIREMENT_FILTERS);
    setRadiusKm(null);
    reset(buildFormValues(EMPTY_REQUIREMENT_FILTERS, getDefaultRadiusKm(search.center)));
  }

  function cancelChanges(): void {
    reset(values);
    onClose();
  }

  const footer = <FilterActions onReset={resetFilters} onApply={handleSubmit(applyFilters)} />;

  return (
    <Sheet
      isOpen={isOpen}
      onClose={cancelChanges}
      title="Filter people"
      footer={footer}
      isFullHeight
    >
      <RupeeRangeFields
        label="Their monthly budget"
        noun="budget"
        control={control}
        minName="budget.budgetMin"
        maxName="budget.budgetMax"
      />
      <SingleChoiceChips
        label="Gender"
        options={GENDER_OPTIONS}
        onClear={genderField.onChange}
        {...genderField}
      />
      <Slider
        label="Distance"
        valueLabel={`Within ${radiusField.value} km`}
        minimumValue={MIN_RADIUS_KM}
        maximumValue={MAX_RADIUS_KM}
        value={radiusField.value}
        onChange={radiusField.onChange}
      />
      <LifestyleTagsField label="Habits" {...tagsField} />
    </Sheet>
  );
}
