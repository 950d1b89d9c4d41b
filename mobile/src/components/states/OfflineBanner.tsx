import type { ReactElement } from 'react';

import { useIsOffline } from '../../hooks/device';
import { Banner } from '../ui';

interface OfflineBannerProps {
  /** What the user sees instead, or cannot do. */
  message: string;
  className?: string;
}

/** Renders nothing while the phone is online. */
export function OfflineBanner(props: OfflineBannerProps): ReactElement | null {
  return useIsOffline() ? <Banner icon="cloud-offline-outline" title="Offline" {...props} /> : null;
}
