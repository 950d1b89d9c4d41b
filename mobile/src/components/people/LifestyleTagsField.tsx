import { LIFESTYLE_TAGS, removeOppositeTags, type LifestyleTag } from '@barsati/domain';
import { memo, type ReactElement } from 'react';

import { buildOptions, LIFESTYLE_TAG_LABELS } from '../../text/labels';
import { MultiChoiceChips } from '../ui';

const TAG_OPTIONS = buildOptions(LIFESTYLE_TAGS, LIFESTYLE_TAG_LABELS);

interface LifestyleTagsFieldProps {
  label: string;
  hint?: string;
  value: LifestyleTag[];
  onChange: (tags: LifestyleTag[]) => void;
}

export const LifestyleTagsField = memo(function LifestyleTagsField({
  onChange,
  ...chipProps
}: LifestyleTagsFieldProps): ReactElement {
  return (
    <MultiChoiceChips
      options={TAG_OPTIONS}
      onChange={(tags) => onChange(removeOppositeTags(tags))}
      {...chipProps}
    />
  );
});
