import type { ReactElement } from 'react';

import { SingleChoiceChips } from '../../../../components/ui';
import { useFieldProps } from '../../../../hooks/forms';
import type { ListingForm } from '../useListingWizard';

interface CountFieldProps {
  form: ListingForm;
  name: 'bedroomCount' | 'peoplePerRoom' | 'noticePeriodDays' | 'lockInMonths';
  label: string;
  counts: number[];
  formatLabel: (count: number) => string;
}

/** An optional choice from `counts`. A stored value that is not among them gets a chip too. */
export function CountField({
  form,
  name,
  label,
  counts,
  formatLabel,
}: CountFieldProps): ReactElement {
  const field = useFieldProps(form.control, name);
  const { value = null } = field;
  const shownCounts = value === null || counts.includes(value) ? counts : [...counts, value];
  return (
    <SingleChoiceChips
      label={label}
      options={shownCounts.map((count) => ({ value: count, label: formatLabel(count) }))}
      onClear={field.onChange}
      {...field}
    />
  );
}
