import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const HINT_DURATION_MS = 3000;
const ACTION_HINT_DURATION_MS = 6000;

/** Holds `HintBubble`'s props for a few seconds. Returns `[hint, showHint]`. */
export function useHint() {
  const [hint, setHint] = useState(null);

  useEffect(() => {
    if (!hint) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(
      [hint.message, hint.detail].filter(Boolean).join('. '),
    );
    const timeoutId = setTimeout(
      () => setHint(null),
      hint.action ? ACTION_HINT_DURATION_MS : HINT_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [hint]);

  return [hint, setHint];
}
