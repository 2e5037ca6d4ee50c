import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Sends the non-empty `texts` to the screen reader on mount and whenever they change. */
export function useAnnouncement(...texts) {
  const announcement = texts.filter(Boolean).join('\n');

  useEffect(() => {
    if (announcement) {
      AccessibilityInfo.announceForAccessibility(announcement);
    }
  }, [announcement]);
}
