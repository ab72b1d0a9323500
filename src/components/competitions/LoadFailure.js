import { useSyncStatus } from '../../hooks/useSyncStatus';
import { strings } from '../../translations';
import { RetryState } from '../RetryState';

const text = strings.competitions.error;

export function LoadFailure({ title = text.title, onRetry }) {
  const { isOffline } = useSyncStatus();
  return (
    <RetryState
      title={title}
      message={isOffline ? text.offlineMessage : text.message}
      onRetry={onRetry}
    />
  );
}
