import type { Coordinates } from '@barsati/domain';

/** Only the system settings can change `permanently_denied`. */
export type PositionFailure = 'denied' | 'permanently_denied' | 'services_disabled' | 'timed_out';

export type PositionResult = { coordinates: Coordinates } | { failure: PositionFailure };

export interface LocationService {
  /** Shows no prompt. False while the user has not been asked. */
  isPermissionDenied: () => Promise<boolean>;
  /** Shows the permission prompt when the system allows it. */
  requestPosition: () => Promise<PositionResult>;
}
