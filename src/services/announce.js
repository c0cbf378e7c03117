import { AccessibilityInfo, Platform } from 'react-native';

/** iOS has no live regions, so what one would say elsewhere is said outright. */
export function announce(message) {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}
