import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Toast } from './Toast';
import { ToastContext, type ToastController, type ToastOptions } from './toastContext';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 7000;
const FOOTER_MARGIN = 12;

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [footers, setFooters] = useState<{ height: number }[]>([]);
  const bottom =
    Math.max(useSafeAreaInsets().bottom, ...footers.map(({ height }) => height)) + FOOTER_MARGIN;

  const controller = useMemo<ToastController>(
    () => ({
      showToast: (options) => setToast({ ...options }),
      hideToast: () => setToast(null),
      registerFooter: (height) => {
        const footer = { height };
        setFooters((current) => [...current, footer]);
        return () => setFooters((current) => current.filter((other) => other !== footer));
      },
    }),
    [],
  );

  useEffect(() => {
    if (toast === null) return;
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={controller}>
      {children}
      {toast && (
        <KeyboardStickyView
          style={[styles.container, { bottom, pointerEvents: toast.action ? 'auto' : 'none' }]}
        >
          <Toast {...toast} onDismiss={() => setToast(null)} />
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({ container: { position: 'absolute', left: 16, right: 16 } });
