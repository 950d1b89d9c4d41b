import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Sends `message` to the screen reader whenever it changes to a non-empty value. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
