import { Platform } from 'react-native';

/** Props that make react-native-modal call `onHidden` once another modal or screen can take over. */
export function getModalHiddenProps(onHidden) {
  // onModalHide precedes the native dismissal, which only iOS reports.
  return Platform.OS === 'ios'
    ? { onDismiss: onHidden }
    : { onModalHide: onHidden };
}
