import { images } from '../../assets';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { colors } from '../../theme';
import { strings } from '../../translations';
import { Button } from '../Button';
import { MessageState } from '../MessageState';

/** The height of the Gallery's bars, filters and a state's text and button. */
export const STATE_RESERVED_HEIGHT = 540;

/** Stands for gallery data that failed to load and is not cached. */
export function LoadFailureState({ onRetry }) {
  const { isOffline } = useSyncStatus();
  const { title, message } = strings.gallery[isOffline ? 'offline' : 'error'];
  return (
    <MessageState
      image={isOffline ? images.offlineState : images.errorState}
      tint={colors.tints.orange}
      reservedHeight={STATE_RESERVED_HEIGHT}
      title={title}
      message={message}
    >
      <Button
        label={strings.common.tryAgain}
        icon="refresh"
        onPress={onRetry}
      />
    </MessageState>
  );
}
