import { CODE_RESEND_INTERVAL_MS, SECOND_MS } from '@barsati/domain';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/ui';
import { useCurrentTime } from '../../hooks/clock';

interface ResendButtonProps {
  isBusy: boolean;
  onPress: () => void;
}

/** Counts down from its mount by the clock, so time spent in the messages app counts too. */
export function ResendButton(props: ResendButtonProps): ReactElement {
  const currentTime = useCurrentTime(SECOND_MS);
  const [allowedAt] = useState(currentTime + CODE_RESEND_INTERVAL_MS);
  const remainingSeconds = Math.ceil((allowedAt - currentTime) / SECOND_MS);
  const isWaiting = remainingSeconds > 0;
  return (
    <Button
      label={isWaiting ? `Resend code in ${remainingSeconds} s` : 'Resend code'}
      variant="text"
      isDisabled={isWaiting}
      {...props}
    />
  );
}
