import { useQueryClient } from '@tanstack/react-query';
import { useSelector } from 'react-redux';

import { showToast } from '../components/toast';
import { toggleCardLike } from '../services/gallery/likes';
import { strings } from '../translations';
import { useUserServices } from './useUserServices';

/** Likes or unlikes a cached card or detail. A failure is rolled back and shown as a toast. */
export function useLikeToggle(card) {
  const services = useUserServices();
  const queryClient = useQueryClient();
  const isOffline = useSelector(state => state.syncStatus.isOffline);
  const isDisabled = isOffline || !services;

  async function toggleLike() {
    if (isDisabled) {
      return;
    }
    try {
      await toggleCardLike({ services, queryClient }, card);
    } catch (error) {
      const message = error.userMessage ?? strings.common.unexpectedError;
      showToast({ type: 'error', message });
    }
  }

  return { toggleLike, isDisabled };
}
