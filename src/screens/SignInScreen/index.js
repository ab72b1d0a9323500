import { Image, StyleSheet, View } from 'react-native';
import { images } from '../../assets';
import { AuthFormLayout } from '../../components/AuthFormLayout';
import { Button } from '../../components/Button';
import { EmailField } from '../../components/EmailField';
import { Notice } from '../../components/Notice';
import { PasswordField } from '../../components/PasswordField';
import { useApiForm } from '../../hooks/useApiForm';
import { useSession } from '../../hooks/useSession';
import { strings } from '../../translations';
import { signInSchema } from '../../validation/accountSchemas';

export function SignInScreen() {
  const { signIn } = useSession();
  const { control, formState, setFocus, submitForm, submitError } = useApiForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    sendValues: signIn,
  });

  return (
    <AuthFormLayout
      title={strings.auth.signInTitle}
      introduction={strings.auth.signInIntroduction}
      heroImage={images.heroPortraits[1]}
    >
      <EmailField
        control={control}
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        autoComplete="current-password"
        onSubmitEditing={submitForm}
      />
      {submitError && (
        <Notice tone="error" icon="alert-circle" message={submitError} />
      )}
      <Button
        label={strings.auth.signIn}
        icon="login"
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
      <View style={styles.pictureArea}>
        <Image
          source={images.welcomeIsland}
          resizeMode="contain"
          style={styles.picture}
        />
      </View>
    </AuthFormLayout>
  );
}

const styles = StyleSheet.create({
  // Takes only the height that the form and the keyboard leave free.
  pictureArea: { flexGrow: 1, maxHeight: 480 },
  picture: { position: 'absolute', width: '100%', height: '100%' },
});
