import { putPassword } from '../../api/settings';
import { AuthFormLayout } from '../../components/AuthFormLayout';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { PasswordField } from '../../components/PasswordField';
import { showToast } from '../../components/toast';
import { useApiForm } from '../../hooks/useApiForm';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useUserServices } from '../../hooks/useUserServices';
import { strings } from '../../translations';
import {
  changePasswordSchema,
  MIN_PASSWORD_LENGTH,
} from '../../validation/accountSchemas';

const text = strings.settings.password;

export function ChangePasswordScreen({ navigation }) {
  const user = useCurrentUser();
  const services = useUserServices();
  const { control, formState, setFocus, submitForm, submitError } = useApiForm({
    schema: changePasswordSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    async sendValues(values) {
      await putPassword(services.client, values);
      showToast({ type: 'success', message: text.changed });
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  });

  return (
    <AuthFormLayout
      title={text.screenTitle}
      introduction={text.introduction}
      heroIndex={user.defaultHeroIndex}
    >
      <PasswordField
        control={control}
        name="currentPassword"
        label={text.current}
        autoComplete="current-password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <PasswordField
        control={control}
        name="newPassword"
        label={text.next}
        hint={strings.auth.password.hint(MIN_PASSWORD_LENGTH)}
        autoComplete="new-password"
        onSubmitEditing={formState.isSubmitting ? undefined : submitForm}
      />
      {submitError && (
        <Notice tone="error" icon="alert-circle" message={submitError} />
      )}
      <Button
        icon="check"
        label={text.submit}
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
    </AuthFormLayout>
  );
}
