import { useNavigation } from '@react-navigation/native';
import { images } from '../../../assets';
import { Button } from '../../../components/Button';
import { MessageState } from '../../../components/MessageState';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { colors } from '../../../theme';
import { strings } from '../../../translations';

const { unavailable, loadFailure } = strings.sharedDesign;

export function DesignFailure({ isUnavailable, error, onRetry }) {
  const navigation = useNavigation();
  useAnnouncement(isUnavailable ? unavailable.title : loadFailure.title);

  if (isUnavailable) {
    return (
      <MessageState
        image={images.contentGone}
        tint={colors.tints.violet}
        title={unavailable.title}
        message={unavailable.message}
      >
        <Button
          icon="image-multiple"
          label={unavailable.action}
          onPress={() => navigation.popTo('Tabs', { screen: 'Gallery' })}
        />
      </MessageState>
    );
  }
  const { isNetworkFailure } = error;
  return (
    <MessageState
      image={isNetworkFailure ? images.offlineState : images.errorState}
      tint={colors.tints.orange}
      title={loadFailure.title}
      message={
        isNetworkFailure ? loadFailure.offlineMessage : loadFailure.message
      }
    >
      <Button
        icon="refresh"
        label={strings.common.tryAgain}
        onPress={onRetry}
      />
    </MessageState>
  );
}
