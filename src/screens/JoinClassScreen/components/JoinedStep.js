import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { describeRequestFailure } from '../../../api/describeRequestFailure';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { LoginCodeCard } from '../../../components/classAccounts/LoginCodeCard';
import { PictureSlots } from '../../../components/classAccounts/PictureSlots';
import { StepLayout } from '../../../components/classAccounts/StepLayout';
import { HeroAvatar } from '../../../components/HeroAvatar';
import { showToast } from '../../../components/toast';
import { strings } from '../../../translations';

const text = strings.classAccounts.join;

/** Shows the new account's credentials. The session starts afterwards, because it replaces this screen. */
export function JoinedStep({ answers, registration }) {
  const { user, signIn } = registration;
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
      <HeroAvatar maker={user} size={132} style={styles.avatar} />
      <AppText variant="bodyBold" align="center">
        {text.yourPictures}
      </AppText>
      <PictureSlots pictureIds={answers.pictureIds} />
      <LoginCodeCard loginCode={user.loginCode} />
    </StepLayout>
  );
}

const styles = StyleSheet.create({ avatar: { alignSelf: 'center' } });
