import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

function announceText(text) {
  if (Platform.OS === 'ios') {
    // Unless they are queued, VoiceOver speaks only the last of simultaneous announcements.
    AccessibilityInfo.announceForAccessibilityWithOptions(text, {
      queue: true,
    });
  } else {
    AccessibilityInfo.announceForAccessibility(text);
  }
}

/** Sends the non-empty `texts` to the screen reader on mount and whenever they change. */
export function useAnnouncement(...texts) {
  const announcement = texts.filter(Boolean).join('\n');

  useEffect(() => {
    if (announcement) {
      announceText(announcement);
    }
  }, [announcement]);
}
