import type { ReactElement } from 'react';

import { hasNonLatinScript } from '../../services/geocoder/normalizeWords';
import { EmptyState } from '../ui';

const NON_LATIN_TEXT = {
  title: 'Use English letters',
  message: "We can't search other scripts. Type the name in English, like Pune.",
};

interface NoPlaceResultsProps {
  query: string;
  title: string;
  message: string;
}

/** Shows `title` and `message`, unless `query` has a script that the geocoder ignores. */
export function NoPlaceResults({ query, ...text }: NoPlaceResultsProps): ReactElement {
  return (
    <EmptyState illustration="search" {...(hasNonLatinScript(query) ? NON_LATIN_TEXT : text)} />
  );
}
