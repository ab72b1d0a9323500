import { useSyncStatus } from '../../hooks/useSyncStatus';
import { strings } from '../../translations';
import { RetryState } from '../RetryState';

/** The height of the Gallery's bars, filters and a state's text and button. */
export const STATE_RESERVED_HEIGHT = 540;

/** Stands for gallery data that failed to load and is not cached. */
export function LoadFailureState({ onRetry }) {
  const { isOffline } = useSyncStatus();
  const { title, message } = strings.gallery[isOffline ? 'offline' : 'error'];
  return (
    <RetryState
      reservedHeight={STATE_RESERVED_HEIGHT}
      title={title}
      message={message}
      onRetry={onRetry}
    />
  );
}
