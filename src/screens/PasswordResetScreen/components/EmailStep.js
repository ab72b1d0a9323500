import { AuthFormLayout } from '../../../components/AuthFormLayout';
import { Button } from '../../../components/Button';
import { EmailField } from '../../../components/EmailField';
import { IslandFiller } from '../../../components/IslandFiller';
import { Notice } from '../../../components/Notice';
import { useApiForm } from '../../../hooks/useApiForm';
import { useSession } from '../../../hooks/useSession';
import { strings } from '../../../translations';
import { resetCodeRequestSchema } from '../../../validation/accountSchemas';

const text = strings.auth.passwordReset;

export function EmailStep({ initialEmail, onCodeSent }) {
  const { requestResetCode } = useSession();
  const { control, formState, submitForm, submitError } = useApiForm({
    schema: resetCodeRequestSchema,
    defaultValues: { email: initialEmail },
    sendValues: async ({ email }) => {
      await requestResetCode({ email });
      onCodeSent(email);
    },
  });

  return (
    <AuthFormLayout
      title={text.title}
      introduction={text.emailIntroduction}
      heroIndex={2}
    >
      <EmailField
        control={control}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      {submitError && (
        <Notice tone="error" icon="alert-circle" message={submitError} />
      )}
      <Button
        label={text.sendCode}
        icon="email-fast-outline"
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
      <IslandFiller />
    </AuthFormLayout>
  );
}
