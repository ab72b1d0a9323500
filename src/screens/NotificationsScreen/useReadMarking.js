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

function storeReadState(queryClient, services, ids, { unreadCount }) {
  const markRead = notification =>
    ids.includes(notification.id)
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
  const sentIdsRef = useRef(new Set());

  const { mutate: sendSeenIds } = useMutation({
    mutationFn: ids => postNotificationsRead(services.client, ids),
    onSuccess: (reply, ids) =>
      storeReadState(queryClient, services, ids, reply),
    // They are sent again at the next scroll, change or reconnect.
    onError: (error, ids) => ids.forEach(id => sentIdsRef.current.delete(id)),
  });

  useEffect(() => {
    const ids = visibleIndices
      .map(index => notifications[index])
      .filter(
        item => item?.isRead === false && !sentIdsRef.current.has(item.id),
      )
      .map(({ id }) => id);
    if (isFocused && !isOffline && ids.length > 0) {
      ids.forEach(id => sentIdsRef.current.add(id));
      setSeenIds(previousIds => [...previousIds, ...ids]);
      sendSeenIds(ids);
    }
  }, [notifications, visibleIndices, isFocused, isOffline, sendSeenIds]);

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
