import { createElement, useEffect, useRef } from 'react';

/** React Native's Modal as it behaves on iOS: `onDismiss` follows the end of `visible`. */
export function FakeModal(props) {
  const { visible = true, onDismiss } = props;
  const wasVisibleRef = useRef(false);

  useEffect(() => {
    const isDismissed = wasVisibleRef.current && !visible;
    wasVisibleRef.current = visible;
    if (isDismissed) {
      onDismiss?.();
    }
  }, [visible, onDismiss]);

  return visible ? createElement('Modal', props) : null;
}
