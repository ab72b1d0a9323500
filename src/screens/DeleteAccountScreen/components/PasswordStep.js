import { images } from '../../../assets';
import { Button } from '../../../components/Button';
import { StepLayout } from '../../../components/classAccounts/StepLayout';
import { StepPicture } from '../../../components/classAccounts/StepPicture';
import { Notice } from '../../../components/Notice';
import { PasswordField } from '../../../components/PasswordField';
import { useApiForm } from '../../../hooks/useApiForm';
import { strings } from '../../../translations';
import { deletionSchema } from '../../../validation/privacySchemas';

const text = strings.privacy.deletion;

export function PasswordStep({ onConfirm, ...layoutProps }) {
  const { control, formState, submitForm, submitError } = useApiForm({
    schema: deletionSchema,
    defaultValues: { password: '' },
    sendValues: onConfirm,
  });

  return (
    <StepLayout
      {...layoutProps}
      prompt={text.passwordPrompt}
      footer={
        <Button
          variant="danger"
          icon="delete"
          label={text.confirm}
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <StepPicture source={images.farewell} />
      <PasswordField
        control={control}
        autoComplete="current-password"
        returnKeyType="done"
      />
      {submitError && (
        <Notice tone="error" icon="alert" message={submitError} />
      )}
    </StepLayout>
  );
}
