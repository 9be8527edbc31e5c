import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader say a message as it appears. Browsers go by the element's role. */
export const useAnnouncement = (message: string): void => {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
};
