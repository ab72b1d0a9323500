import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { getGalleryListQuery } from '../api/gallery';
import { useUserServices } from './useUserServices';

/** A list's first page. While its screen is out of view it is only marked stale, never fetched. */
export function useGalleryFirstPage(filters, isVisible = true) {
  const services = useUserServices();
  const isFocused = useIsFocused();
  return useQuery({
    ...getGalleryListQuery(services, filters),
    enabled: isFocused && isVisible,
  });
}
