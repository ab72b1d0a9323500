import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { describeRequestFailure } from '../../../api/describeRequestFailure';
import { AppText } from '../../../components/AppText';
import { PicturePad } from '../../../components/classAccounts/PicturePad';
import { StepLayout } from '../../../components/classAccounts/StepLayout';
import { HeroAvatar } from '../../../components/HeroAvatar';
import { Notice } from '../../../components/Notice';
import { formatLoginCode } from '../../../config/classCodes';
import { PICTURE_PASSWORD_LENGTH } from '../../../config/loginPictures';
import { useSession } from '../../../hooks/useSession';
import { colors, sizes } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.classAccounts.signIn;
const TOO_MANY_REQUESTS_STATUS = 429;

function getFailureIcon(error) {
  if (error.isNetworkFailure) {
    return 'cloud-off-outline';
  }
  return error.status === TOO_MANY_REQUESTS_STATUS ? 'timer-sand' : 'refresh';
}

function SignInStatus({ isSending, error }) {
  if (isSending) {
    return (
      <ActivityIndicator
        aria-label={text.signingIn}
        size="large"
        color={colors.primary}
      />
    );
  }
  return error ? (
    <Notice
      tone="error"
      icon={getFailureIcon(error)}
      message={describeRequestFailure(error)}
    />
  ) : (
    <AppText color={colors.textSecondary} align="center">
      {text.forgotten}
    </AppText>
  );
}

/** The last picture sends the sign-in. `account` is the device's record, if it has one. */
export function PicturesStep({ account, loginCode, onUnknownCode, onBack }) {
  const { signInWithPictures } = useSession();
  const [pictureIds, setPictureIds] = useState([]);
  const [error, setError] = useState(null);
  const isSending = pictureIds.length === PICTURE_PASSWORD_LENGTH;

  async function changePictures(newPictureIds) {
    setPictureIds(newPictureIds);
    if (newPictureIds.length === PICTURE_PASSWORD_LENGTH) {
      try {
        await signInWithPictures({ loginCode, pictureIds: newPictureIds });
      } catch (signInError) {
        setError(signInError);
        setPictureIds([]);
        if (signInError.code === 'login_code_not_found') {
          onUnknownCode?.(signInError.userMessage);
        }
      }
    }
  }

  return (
    <StepLayout
      title={text.title}
      onBack={onBack}
      headerAccessory={
        account && <HeroAvatar maker={account} size={sizes.touchTarget} />
      }
      prompt={text.picturesPrompt}
      hint={account?.displayName ?? formatLoginCode(loginCode)}
      footer={
        <View style={styles.status}>
          <SignInStatus isSending={isSending} error={error} />
        </View>
      }
    >
      <PicturePad
        pictureIds={pictureIds}
        isDisabled={isSending}
        onChange={changePictures}
      />
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  // Has room for the message, so that the pictures do not move when it appears.
  status: { minHeight: 88, justifyContent: 'center' },
});
