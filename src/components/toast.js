import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const SHORT_DURATION_MS = 3000;
const ERROR_DURATION_MS = 6000;

/**
 * @param {{ message: string, type?: 'info'|'success'|'error'|'xp', icon?: string }} toast
 */
export function showToast({ message, type = 'info', icon }) {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type,
    text1: message,
    props: { icon },
    visibilityTime: type === 'error' ? ERROR_DURATION_MS : SHORT_DURATION_MS,
  });
}
