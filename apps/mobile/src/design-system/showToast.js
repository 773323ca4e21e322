import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

/**
 * Shows `message` briefly and announces it to screen readers.
 * @param {'success' | 'error'} type
 */
export function showToast(type, message) {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}
