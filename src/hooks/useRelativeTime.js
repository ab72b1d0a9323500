import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import { useEffect, useReducer } from 'react';

import { strings } from '../translations';

dayjs.extend(relativeTime);

const MINUTE_MS = 60000;

/** Text such as "5 minutes ago", updated each minute. A time in the future counts as now. */
export function useRelativeTime(timestamp) {
  const [, requestRender] = useReducer(count => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(requestRender, MINUTE_MS);
    return () => clearInterval(timer);
  }, []);

  return dayjs().diff(timestamp) < MINUTE_MS
    ? strings.common.justNow
    : dayjs(timestamp).fromNow();
}
