import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const HINT_DURATION_MS = 3000;

/** Holds a `{ icon, message }` for a few seconds. Returns `[hint, showHint]`. */
export function useHint() {
  const [hint, setHint] = useState(null);

  useEffect(() => {
    if (!hint) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(hint.message);
    const timeoutId = setTimeout(() => setHint(null), HINT_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [hint]);

  return [hint, setHint];
}
