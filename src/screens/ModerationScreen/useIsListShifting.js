import { useLayoutEffect, useRef, useState } from 'react';

export const SHIFT_GUARD_MS = 500;

/**
 * True for a moment after an item has left `items`. The next card then takes its position, and a
 * tap that was meant for the old card must not decide the new one.
 */
export function useIsListShifting(items) {
  const [isShifting, setIsShifting] = useState(false);
  const previousItemsRef = useRef(items);
  const timerRef = useRef(null);

  useLayoutEffect(() => {
    const hasShifted = previousItemsRef.current.some(
      ({ reportId }, index) => items[index]?.reportId !== reportId,
    );
    previousItemsRef.current = items;
    if (hasShifted) {
      setIsShifting(true);
      clearTimeout(timerRef.current);
      timerRef.current = setTimeout(() => setIsShifting(false), SHIFT_GUARD_MS);
    }
  }, [items]);

  useLayoutEffect(() => () => clearTimeout(timerRef.current), []);

  return isShifting;
}
