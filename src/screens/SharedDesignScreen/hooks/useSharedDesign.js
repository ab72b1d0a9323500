import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getSharedDesignQuery } from '../../../api/gallery';
import { useDesignSubscription } from '../../../hooks/useDesignSubscription';
import { useQueryStatus } from '../../../hooks/useQueryStatus';
import { useUserServices } from '../../../hooks/useUserServices';
import { evictDesign } from '../../../services/gallery/evictContent';

/** A shared design, kept current over the socket. A 404 evicts it and sets `isUnavailable`. */
export function useSharedDesign(designId) {
  const services = useUserServices();
  const queryClient = useQueryClient();
  const query = useQuery(getSharedDesignQuery(services, designId));
  const status = useQueryStatus(query);
  const isUnavailable = query.error?.code === 'not_found';
  const hasStaleData = isUnavailable && query.data !== undefined;
  useDesignSubscription(designId);

  useEffect(() => {
    if (hasStaleData) {
      evictDesign(queryClient, services, designId);
    }
  }, [designId, hasStaleData, queryClient, services]);

  return {
    ...status,
    design: isUnavailable ? undefined : query.data,
    isUnavailable,
  };
}
