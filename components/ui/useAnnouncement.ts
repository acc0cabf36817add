import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver read `message` when it appears or changes, because iOS ignores `aria-live`. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (!message || Platform.OS !== 'ios') return;
    // Unqueued, each of a form's errors would cut off the one before it.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
