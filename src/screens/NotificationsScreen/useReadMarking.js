import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';

import {
  getNotificationsQuery,
  getUnreadCountQuery,
  postNotificationsRead,
} from '../../api/notifications';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useUserServices } from '../../hooks/useUserServices';

// A group of likes becomes unread again when it grows.
const getVersionKey = ({ id, actorCount }) => `${id}/${actorCount}`;

function storeReadState(queryClient, services, versionKeys, { unreadCount }) {
  const markRead = notification =>
    versionKeys.includes(getVersionKey(notification))
      ? { ...notification, isRead: true }
      : notification;
  queryClient.setQueryData(getUnreadCountQuery(services).queryKey, {
    unreadCount,
  });
  queryClient.setQueryData(
    getNotificationsQuery(services).queryKey,
    data =>
      data && {
        ...data,
        pages: data.pages.map(page => ({
          ...page,
          notifications: page.notifications.map(markRead),
        })),
      },
  );
}

/**
 * Marks notifications as read once their rows have been visible. `isNew` stays true for them
 * until the screen closes, so that the user can tell which they are.
 */
export function useReadMarking(notifications) {
  const services = useUserServices();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const { isOffline } = useSyncStatus();
  // Indices, because FlashList reports no change when another item takes a visible row.
  const [visibleIndices, setVisibleIndices] = useState([]);
  const [seenIds, setSeenIds] = useState([]);
  const sentKeysRef = useRef(new Set());

  const { mutate: sendSeen } = useMutation({
    mutationFn: seen =>
      postNotificationsRead(
        services.client,
        seen.map(({ id }) => id),
      ),
    onSuccess(reply, seen) {
      if (services) {
        storeReadState(queryClient, services, seen.map(getVersionKey), reply);
      }
    },
    // They are sent again at the next scroll, refetch or reconnect.
    onError: (error, seen) =>
      seen.forEach(item => sentKeysRef.current.delete(getVersionKey(item))),
  });

  useEffect(() => {
    const seen = visibleIndices
      .map(index => notifications[index])
      .filter(
        item =>
          item?.isRead === false &&
          !sentKeysRef.current.has(getVersionKey(item)),
      );
    if (isFocused && !isOffline && seen.length > 0) {
      seen.forEach(item => sentKeysRef.current.add(getVersionKey(item)));
      setSeenIds(ids => [...ids, ...seen.map(({ id }) => id)]);
      sendSeen(seen);
    }
  }, [notifications, visibleIndices, isFocused, isOffline, sendSeen]);

  const handleViewableItemsChanged = useCallback(
    ({ viewableItems }) =>
      setVisibleIndices(viewableItems.map(({ index }) => index)),
    [],
  );

  return {
    isNew: ({ id, isRead }) => !isRead || seenIds.includes(id),
    handleViewableItemsChanged,
  };
}
