import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard, Linking } from 'react-native';
import { shallowEqual } from 'react-redux';

import { useServices } from '../context/ServicesContext';
import { getPushTarget, parseLinkTarget, type ExternalTarget } from './externalTargets';
import type { RootStackParamList } from './routes';

type NavigationRef = NavigationContainerRef<RootStackParamList>;

function isTargetOpen(navigationRef: NavigationRef, { name, params }: ExternalTarget): boolean {
  const route = navigationRef.getCurrentRoute();
  return route?.name === name && shallowEqual(route.params, params);
}

/** Pushes a screen, because `navigate` would reuse the screen of another thread or listing. */
function openTarget(navigationRef: NavigationRef, target: ExternalTarget): void {
  if (isTargetOpen(navigationRef, target)) return;
  // Otherwise the keyboard can keep typing into an input of the covered screen.
  Keyboard.dismiss();
  navigationRef.dispatch(StackActions.push(target.name, target.params));
}

/**
 * Opens the target of a link or a tapped push once `canNavigate` is true. In the foreground, a push
 * shows a banner unless its target is already open.
 */
export function useExternalNavigation(navigationRef: NavigationRef, canNavigate: boolean): void {
  const { pushService } = useServices();
  const pendingTargetRef = useRef<ExternalTarget | null>(null);

  const handleTarget = useEffectEvent((target: ExternalTarget) => {
    if (canNavigate) openTarget(navigationRef, target);
    else pendingTargetRef.current = target;
  });

  useEffect(
    () => pushService.watchTaps((data) => handleTarget(getPushTarget(data))),
    [pushService],
  );

  useEffect(() => {
    function handleUrl(url: string | null): void {
      const target = parseLinkTarget(url ?? '');
      if (target !== null) handleTarget(target);
    }

    void Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!canNavigate) return;
    if (pendingTargetRef.current !== null) openTarget(navigationRef, pendingTargetRef.current);
    pendingTargetRef.current = null;
    return pushService.setForegroundFilter(
      (data) => !isTargetOpen(navigationRef, getPushTarget(data)),
    );
  }, [pushService, navigationRef, canNavigate]);
}
