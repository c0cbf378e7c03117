import { AccessibilityInfo } from 'react-native';

/** Has the screen reader say this. On a phone the role "alert" is only a label, and says nothing by itself. */
export function announce(message) {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
