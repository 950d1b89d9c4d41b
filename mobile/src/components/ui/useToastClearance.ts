import { useContext, useEffect } from 'react';

import { ToastContext } from './toastContext';
import { useIsScreenFocused } from './useIsScreenFocused';

/** Keeps toasts above the bottom `height` points of the window while the screen is focused. */
export function useToastClearance(height: number): void {
  const toastController = useContext(ToastContext);
  const isFocused = useIsScreenFocused();
  useEffect(() => {
    if (isFocused && height > 0) return toastController?.registerFooter(height);
  }, [toastController, isFocused, height]);
}
