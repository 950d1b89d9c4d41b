import type { ReactElement } from 'react';

import { ErrorBoundary } from '../components/ui';

/** A navigator's `screenLayout`. A render error in one screen leaves the others usable. */
export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}
