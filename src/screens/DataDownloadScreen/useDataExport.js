import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { describeRequestFailure } from '../../api/describeRequestFailure';
import { getDataExportQuery, postDataExport } from '../../api/privacy';
import { showToast } from '../../components/toast';
import { useQueryStatus } from '../../hooks/useQueryStatus';
import { useUserServices } from '../../hooks/useUserServices';

const POLL_INTERVAL_MS = 1000;

/** The latest export of `student`, or of the signed-in user. `dataExport` is null if there is none. */
export function useDataExport(student) {
  const services = useUserServices();
  const queryClient = useQueryClient();
  const options = getDataExportQuery(services, student);
  const query = useQuery({
    ...options,
    refetchInterval: ({ state }) =>
      state.data?.status === 'preparing' ? POLL_INTERVAL_MS : false,
  });
  const request = useMutation({
    mutationFn: () => postDataExport(services.client, student),
    async onSuccess(dataExport) {
      await queryClient.cancelQueries({ queryKey: options.queryKey });
      queryClient.setQueryData(options.queryKey, dataExport);
    },
    onError: error =>
      showToast({ type: 'error', message: describeRequestFailure(error) }),
    gcTime: 0,
  });

  return {
    ...useQueryStatus(query),
    dataExport: query.data,
    isRequesting: request.isPending,
    requestExport: () => request.mutate(),
  };
}
