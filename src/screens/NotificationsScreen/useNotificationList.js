import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { getNotificationsQuery } from '../../api/notifications';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useUserServices } from '../../hooks/useUserServices';
import { isSupportedType } from '../../services/notifications/describeNotification';

const keepFirstPage = data =>
  data && {
    pages: data.pages.slice(0, 1),
    pageParams: data.pageParams.slice(0, 1),
  };

/** The user's notifications, newest first, in the shape of `usePagedQuery`. */
export function useNotificationList() {
  const services = useUserServices();
  const queryClient = useQueryClient();
  const list = usePagedQuery(getNotificationsQuery(services), 'notifications');
  const items = useMemo(() => list.items.filter(isSupportedType), [list.items]);

  // A refetch requests every cached page, so the next visit starts with one.
  useEffect(
    () => () => {
      queryClient.setQueryData(
        getNotificationsQuery(services).queryKey,
        keepFirstPage,
      );
    },
    [queryClient, services],
  );

  return { ...list, items };
}
