import { QueryObserver } from '@tanstack/react-query';

import { isRefusal } from '../../api/ApiError';
import { fetchMe, getMeQueryKey, patchMe } from '../../api/me';
import { getTimeZone } from '../../config/localDate';
import { timeZoneChanged, userReceived } from '../../state/currentUserSlice';
import { CELEBRATED_LEVEL_SETTING } from '../../state/settingsSlice';

/**
 * Refreshes the stored user at start, on foreground and on reconnect, and sends what the device
 * knows better: its time zone and the level that it has celebrated. Returns a stop function.
 */
export function watchAccount({
  services,
  store,
  queryClient,
  onTimeZoneChange,
}) {
  const { client, userId } = services;

  /** A refused field, such as an unknown time zone, must not hold back the other. */
  async function sendChanges(changes) {
    try {
      await patchMe(client, changes);
      return true;
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      return false;
    }
  }

  async function refreshUser({ signal }) {
    const user = await fetchMe(client);
    if (signal.aborted) {
      return user;
    }
    store.dispatch(userReceived(user));
    const celebratedLevel = Math.min(
      store.getState().settings[userId]?.[CELEBRATED_LEVEL_SETTING] ?? 1,
      user.level,
    );
    if (celebratedLevel > user.celebratedLevel) {
      await sendChanges({ celebratedLevel });
    }
    const timeZone = getTimeZone();
    if (timeZone !== user.timeZone && (await sendChanges({ timeZone }))) {
      store.dispatch(timeZoneChanged({ userId, timeZone }));
      onTimeZoneChange();
    }
    return user;
  }

  return new QueryObserver(queryClient, {
    queryKey: getMeQueryKey(userId),
    queryFn: refreshUser,
  }).subscribe(() => {});
}
