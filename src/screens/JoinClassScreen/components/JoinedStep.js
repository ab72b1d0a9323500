import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { describeRequestFailure } from '../../../api/describeRequestFailure';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { LoginCodeCard } from '../../../components/classAccounts/LoginCodeCard';
import { PictureSlots } from '../../../components/classAccounts/PictureSlots';
import { StepLayout } from '../../../components/classAccounts/StepLayout';
import { Gradient } from '../../../components/Gradient';
import { HeroFigure } from '../../../components/HeroFigure';
import { RewardBurst } from '../../../components/RewardBurst';
import { showToast } from '../../../components/toast';
import { radii, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.classAccounts.join;
const MIN_HEIGHT_FOR_BANNER = 760;

/** Shows the new account's credentials. The session starts afterwards, because it replaces this screen. */
export function JoinedStep({ answers, registration }) {
  const { user, signIn } = registration;
  const { height } = useWindowDimensions();
  const [isSigningIn, setIsSigningIn] = useState(false);

  function startSession() {
    setIsSigningIn(true);
    signIn().catch(error => {
      setIsSigningIn(false);
      showToast({ type: 'error', message: describeRequestFailure(error) });
    });
  }

  return (
    <StepLayout
      title={text.doneTitle}
      prompt={text.greeting(user.displayName)}
      hint={user.displayName === answers.displayName ? null : text.renamed}
      footer={
        <Button
          icon="cube-outline"
          label={text.start}
          isLoading={isSigningIn}
          onPress={startSession}
        />
      }
    >
      {height >= MIN_HEIGHT_FOR_BANNER ? (
        <Gradient direction="diagonal" style={styles.banner}>
          <RewardBurst>
            <HeroFigure maker={user} height={184} />
          </RewardBurst>
        </Gradient>
      ) : (
        <HeroFigure maker={user} height={110} style={styles.figure} />
      )}
      <AppText variant="bodyBold" align="center">
        {text.yourPictures}
      </AppText>
      <PictureSlots pictureIds={answers.pictureIds} />
      <LoginCodeCard loginCode={user.loginCode} />
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    overflow: 'hidden',
  },
  figure: { alignSelf: 'center' },
});
