import { useNavigation } from '@react-navigation/native';
import { images } from '../../../assets';
import { Button } from '../../../components/Button';
import { MessageState } from '../../../components/MessageState';
import { RetryState } from '../../../components/RetryState';
import { colors } from '../../../theme';
import { strings } from '../../../translations';

const { unavailable, loadFailure } = strings.mazeRun;

export function MazeFailure({ isUnavailable, error, refresh }) {
  const navigation = useNavigation();
  if (isUnavailable) {
    return (
      <MessageState
        image={images.contentGone}
        tint={colors.tints.violet}
        title={unavailable.title}
        message={unavailable.message}
      >
        <Button
          icon="gamepad-variant"
          label={unavailable.action}
          onPress={() => navigation.popTo('Tabs', { screen: 'Games' })}
        />
      </MessageState>
    );
  }
  return (
    <RetryState
      title={loadFailure.title}
      message={
        error.isNetworkFailure
          ? loadFailure.offlineMessage
          : loadFailure.message
      }
      onRetry={refresh}
    />
  );
}
