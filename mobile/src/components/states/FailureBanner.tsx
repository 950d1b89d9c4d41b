import type { ComponentProps, ReactElement } from 'react';

import { getFailureMessage, type QueryError } from '../../text/failureMessages';
import { Banner } from '../ui';

interface FailureBannerProps extends Pick<ComponentProps<typeof Banner>, 'action' | 'className'> {
  error: QueryError | undefined;
}

/** Says why a request failed. Renders nothing without an `error`. */
export function FailureBanner({ error, ...bannerProps }: FailureBannerProps): ReactElement | null {
  if (error === undefined) return null;
  return (
    <Banner tone="danger" icon="alert-circle" message={getFailureMessage(error)} {...bannerProps} />
  );
}
