import { createContext, useContext } from 'react';

export interface ToastOptions {
  message: string;
  /** Defaults to `success`. */
  tone?: 'success' | 'neutral' | 'warning' | 'danger';
  action?: { label: string; onPress: () => void };
}

export interface ToastController {
  showToast: (options: ToastOptions) => void;
  hideToast: () => void;
  /** Keeps toasts above a footer of `height` until the returned function is called. */
  registerFooter: (height: number) => () => void;
}

export const ToastContext = createContext<ToastController | null>(null);

/** Returns `showToast`, whose identity is stable. A new toast replaces the current one. */
export function useToast(): ToastController['showToast'] {
  const controller = useContext(ToastContext);
  if (controller === null) throw new Error('useToast requires a UiProvider');
  return controller.showToast;
}
