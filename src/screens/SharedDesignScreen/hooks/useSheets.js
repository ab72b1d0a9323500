import { useEffect } from 'react';
import { useNamedSheets } from '../../../hooks/useNamedSheets';

/** The screen's sheets, which close when the design becomes unavailable. */
export function useSheets({ isDesignUnavailable }) {
  const sheets = useNamedSheets();
  const { visibleName, closeSheet } = sheets;

  // A report makes the design unavailable by itself, and its sheet goes on to thank the user.
  const isObsolete =
    isDesignUnavailable && visibleName !== null && visibleName !== 'report';
  useEffect(() => {
    if (isObsolete) {
      closeSheet();
    }
  }, [isObsolete, closeSheet]);

  return sheets;
}
