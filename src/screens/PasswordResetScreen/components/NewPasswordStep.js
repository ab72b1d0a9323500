import { useRef } from 'react';
import { AuthFormLayout } from '../../../components/AuthFormLayout';
import { Button } from '../../../components/Button';
import { ControlledTextField } from '../../../components/ControlledTextField';
import { IslandFiller } from '../../../components/IslandFiller';
import { Notice } from '../../../components/Notice';
import { PasswordField } from '../../../components/PasswordField';
import { useApiForm } from '../../../hooks/useApiForm';
import { useSession } from '../../../hooks/useSession';
import { strings } from '../../../translations';
import {
  MIN_PASSWORD_LENGTH,
  passwordResetSchema,
} from '../../../validation/accountSchemas';

const text = strings.auth.passwordReset;

export function NewPasswordStep({ email, onResend }) {
  const { resetPassword, signIn } = useSession();
  // A code works once, so a retry after a failed sign-in must not send it again.
  const storedPasswordRef = useRef(null);

  async function resetAndSignIn({ code, password }) {
    if (storedPasswordRef.current !== password) {
      await resetPassword({ email, code, password });
      storedPasswordRef.current = password;
    }
    await signIn({ email, password });
  }

  const { control, formState, setFocus, submitForm, submitError } = useApiForm({
    schema: passwordResetSchema,
    defaultValues: { code: '', password: '' },
    sendValues: resetAndSignIn,
  });

  return (
    <AuthFormLayout
      title={text.title}
      introduction={text.codeIntroduction(email)}
      heroIndex={2}
    >
      <ControlledTextField
        control={control}
        name="code"
        label={text.code.label}
        icon="key-outline"
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        label={text.newPassword}
        hint={strings.auth.password.hint(MIN_PASSWORD_LENGTH)}
        autoComplete="new-password"
        onSubmitEditing={submitForm}
      />
      {submitError && (
        <Notice tone="error" icon="alert-circle" message={submitError} />
      )}
      <Button
        label={text.save}
        icon="login"
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
      <Button variant="secondary" label={text.resend} onPress={onResend} />
      <IslandFiller />
    </AuthFormLayout>
  );
}
