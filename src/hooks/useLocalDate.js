import { focusManager } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useSyncExternalStore } from 'react';

import { getLocalDate } from '../config/localDate';

// Also catches a change of the clock or the time zone.
const MAX_CHECK_INTERVAL_MS = 60000;

function subscribeToDate(listener) {
  let timer;
  function scheduleCheck() {
    const msUntilMidnight = dayjs().endOf('day').diff(dayjs()) + 1;
    timer = setTimeout(() => {
      listener();
      scheduleCheck();
    }, Math.min(msUntilMidnight, MAX_CHECK_INTERVAL_MS));
  }
  scheduleCheck();
  // Timers do not run in the background.
  const unsubscribeFromFocus = focusManager.subscribe(() => listener());
  return () => {
    clearTimeout(timer);
    unsubscribeFromFocus();
  };
}

/** The device's date as YYYY-MM-DD, updated at midnight and on foreground. */
export function useLocalDate() {
  return useSyncExternalStore(subscribeToDate, getLocalDate);
}
