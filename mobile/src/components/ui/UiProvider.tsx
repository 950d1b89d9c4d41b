import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ThemeProvider } from '../../theme';
import { ErrorBoundary } from './ErrorBoundary';
import { SheetProvider } from './SheetProvider';
import { ToastProvider } from './ToastProvider';

/** Goes below SafeAreaProvider, Redux and ServicesContext, and above navigation. */
export function UiProvider({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider>
          <ToastProvider>
            {/* Sheets render outside the boundaries of their screens. */}
            <ErrorBoundary>
              <SheetProvider>{children}</SheetProvider>
            </ErrorBoundary>
          </ToastProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
