import { useMutation } from '@tanstack/react-query';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import {
  useUserServices,
  useUserServicesValue,
} from '../../../hooks/useUserServices';

/**
 * Submits runs, and reports on the latest. `upload.status` is that of a `RunUpload`, `sending`, or
 * `unsaved` if the device could not store the run.
 */
export function useRunUpload() {
  const services = useUserServices();
  const { isOffline } = useSyncStatus();
  const submission = useMutation({
    mutationFn: run => services.mazeRuns.submitRun(run),
  });
  const run = submission.variables;
  const upload = useUserServicesValue(
    ({ mazeRuns }) => mazeRuns.getUpload(run?.runId),
    null,
  );
  const localStatus = isOffline ? 'waiting' : 'sending';

  return {
    upload: upload ?? { status: submission.isError ? 'unsaved' : localStatus },
    submitRun: submission.mutate,
    retryUpload: () =>
      submission.isError ? submission.mutate(run) : services.synchronize(),
  };
}
