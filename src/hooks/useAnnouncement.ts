import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say a message when it appears. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
