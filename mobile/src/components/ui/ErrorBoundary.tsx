import { NavigationContext } from '@react-navigation/native';
import { Component, useContext, type ReactElement, type ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

function ErrorFallback({ onRetry }: { onRetry: () => void }): ReactElement {
  const canGoBack = useContext(NavigationContext)?.canGoBack();
  return (
    <Screen header={canGoBack && <ScreenHeader />} isScrollable>
      <ErrorState message="Something went wrong in the app." onRetry={onRetry} />
    </Screen>
  );
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces `children` after a render error, which React logs. "Try again" mounts them again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ErrorFallback onRetry={() => this.setState({ hasError: false })} />;
  }
}
