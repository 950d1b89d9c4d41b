import type { ReactElement } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  message: string;
  onRetry: () => void;
}

export function ErrorState({ message, onRetry }: ErrorStateProps): ReactElement {
  useAnnouncement(message);
  return (
    <EmptyState illustration="error" title="We couldn't load this" message={message}>
      <Button label="Try again" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
