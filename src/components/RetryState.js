import { images } from '../assets';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { colors } from '../theme';
import { strings } from '../translations';
import { Button } from './Button';
import { MessageState } from './MessageState';

/** The MessageState of data that failed to load. `children` are further buttons. */
export function RetryState({ onRetry, children, ...messageProps }) {
  const { isOffline } = useSyncStatus();
  return (
    <MessageState
      image={isOffline ? images.offlineState : images.errorState}
      tint={colors.tints.orange}
      {...messageProps}
    >
      <Button
        label={strings.common.tryAgain}
        icon="refresh"
        onPress={onRetry}
      />
      {children}
    </MessageState>
  );
}
