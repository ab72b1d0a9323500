import { AuthFormLayout } from '../../components/AuthFormLayout';
import { Button } from '../../components/Button';
import { EmailField } from '../../components/EmailField';
import { IslandFiller } from '../../components/IslandFiller';
import { Notice } from '../../components/Notice';
import { PasswordField } from '../../components/PasswordField';
import { useApiForm } from '../../hooks/useApiForm';
import { useSession } from '../../hooks/useSession';
import { strings } from '../../translations';
import { signInSchema } from '../../validation/accountSchemas';

export function SignInScreen({ navigation }) {
  const { signIn } = useSession();
  const { control, formState, getValues, setFocus, submitForm, submitError } =
    useApiForm({
      schema: signInSchema,
      defaultValues: { email: '', password: '' },
      sendValues: signIn,
    });

  return (
    <AuthFormLayout
      title={strings.auth.signInTitle}
      introduction={strings.auth.signInIntroduction}
      heroIndex={1}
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
      <Button
        variant="secondary"
        label={strings.auth.passwordReset.link}
        onPress={() =>
          navigation.navigate('PasswordReset', { email: getValues('email') })
        }
      />
      <IslandFiller />
    </AuthFormLayout>
  );
}
