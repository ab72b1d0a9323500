import { useEffect, useState } from 'react';

const SEARCH_DEBOUNCE_MS = 300;

/** `value` once it has stopped changing. An empty value takes effect at once. */
export function useDebouncedText(value) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const delayMs = value ? SEARCH_DEBOUNCE_MS : 0;
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value]);
  return value ? debouncedValue : '';
}
