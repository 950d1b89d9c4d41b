import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

import { SheetHostContext, type SheetContent } from './sheetContext';
import { ToastContext } from './toastContext';
import { SheetPanel } from './SheetPanel';
import { useIsScreenFocused } from './useIsScreenFocused';

interface SheetProps extends SheetContent {
  isOpen: boolean;
}

/**
 * The content mounts inside SheetProvider on each opening. It sees the screen's navigation and
 * route, but no other context that is provided below UiProvider. It is hidden while its screen is
 * not focused.
 */
export function Sheet({ isOpen, ...content }: SheetProps): null {
  const host = useContext(SheetHostContext);
  if (host === null) throw new Error('Sheet requires a UiProvider');
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const toastController = useContext(ToastContext);
  const sheetId = useId();
  const isVisible = useIsScreenFocused() && isOpen;

  useLayoutEffect(() => {
    if (!isVisible) return;
    Keyboard.dismiss();
    toastController?.hideToast();
    return () => {
      Keyboard.dismiss();
      host.hideSheet(sheetId);
    };
  }, [host, toastController, sheetId, isVisible]);

  useLayoutEffect(() => {
    if (!isVisible) return;
    host.showSheet(sheetId, (presentation) => (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <SheetPanel {...content} {...presentation} />
        </NavigationRouteContext>
      </NavigationContext>
    ));
  });

  return null;
}
