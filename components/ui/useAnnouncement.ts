import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say `message` when it appears or changes. On phones the alert role alone announces nothing. */
export const useAnnouncement = (message: string | undefined): void => {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
};
