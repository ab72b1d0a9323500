import { useSyncStatus } from '../../hooks/useSyncStatus';
import { strings } from '../../translations';
import { RetryState } from '../RetryState';

const text = strings.competitions.error;

export function LoadFailure({ onRetry }) {
  const { isOffline } = useSyncStatus();
  return (
    <RetryState
      title={text.title}
      message={isOffline ? text.offlineMessage : text.message}
      onRetry={onRetry}
    />
  );
}
