import { useQuery, useQueryClient } from '@tanstack/react-query';
import { getAdminKey } from '../../api/admin';
import { useQueryStatus } from '../../hooks/useQueryStatus';
import { useUserServices } from '../../hooks/useUserServices';

/** The data and status of the query that `getQuery(services, ...parameters)` describes. */
export function useAdminQuery(getQuery, ...parameters) {
  const query = useQuery(getQuery(useUserServices(), ...parameters));
  return { data: query.data, ...useQueryStatus(query) };
}

/** Returns a function that awaits `sendRequest(client)`, then refetches the admin area. */
export function useAdminWrite() {
  const services = useUserServices();
  const queryClient = useQueryClient();
  return async sendRequest => {
    const result = await sendRequest(services.client);
    await queryClient.invalidateQueries({
      queryKey: getAdminKey(services.userId),
    });
    return result;
  };
}
