import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

import { strings } from '../translations';
import { MINUTE_MS, useRenderEachMinute } from './useRenderEachMinute';

dayjs.extend(relativeTime);

/** Text such as "5 minutes ago", updated each minute. A time in the future counts as now. */
export function useRelativeTime(timestamp) {
  useRenderEachMinute();
  return dayjs().diff(timestamp) < MINUTE_MS
    ? strings.common.justNow
    : dayjs(timestamp).fromNow();
}
