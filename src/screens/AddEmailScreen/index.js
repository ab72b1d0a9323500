import { useController } from 'react-hook-form';
import { AppText } from '../../components/AppText';
import { AuthFormLayout } from '../../components/AuthFormLayout';
import { BirthdayField } from '../../components/BirthdayField';
import { Button } from '../../components/Button';
import { PicturePad } from '../../components/classAccounts/PicturePad';
import { EmailField } from '../../components/EmailField';
import { FieldMessage } from '../../components/FieldMessage';
import { Notice } from '../../components/Notice';
import { PasswordField } from '../../components/PasswordField';
import { showToast } from '../../components/toast';
import { useApiForm } from '../../hooks/useApiForm';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSession } from '../../hooks/useSession';
import { strings } from '../../translations';
import {
  addEmailSchema,
  MIN_PASSWORD_LENGTH,
} from '../../validation/accountSchemas';

const text = strings.settings.addEmail;
const DEFAULT_VALUES = {
  hasHadBirthday: undefined,
  email: '',
  password: '',
  pictureIds: [],
};

function PicturesField({ control }) {
  const { field, fieldState } = useController({ control, name: 'pictureIds' });
  return (
    <>
      <AppText variant="bodyBold">{text.picturesLabel}</AppText>
      <PicturePad pictureIds={field.value} onChange={field.onChange} />
      <FieldMessage error={fieldState.error?.message} />
    </>
  );
}

/** Converts a class account. It asks for the pictures, because class devices are shared. */
export function AddEmailScreen({ navigation }) {
  const user = useCurrentUser();
  const { addEmail } = useSession();
  const { control, formState, setFocus, submitForm, submitError, watch } =
    useApiForm({
      schema: addEmailSchema,
      defaultValues: DEFAULT_VALUES,
      async sendValues(values) {
        await addEmail(values);
        showToast({ type: 'success', message: text.added });
        if (navigation.isFocused()) {
          navigation.goBack();
        }
      },
    });
  const needsBirthday = user.emailEligibility === 'after_birthday';
  const hasHadBirthday = watch('hasHadBirthday');

  return (
    <AuthFormLayout
      title={text.title}
      introduction={text.introduction}
      heroIndex={user.defaultHeroIndex}
    >
      {needsBirthday && <BirthdayField control={control} />}
      {hasHadBirthday === false && (
        <Notice tone="info" icon="cake-variant" message={text.tooYoung} />
      )}
      {(!needsBirthday || hasHadBirthday) && (
        <>
          <Notice tone="info" icon="school" message={text.explanation} />
          <EmailField
            control={control}
            onSubmitEditing={() => setFocus('password')}
          />
          <PasswordField
            control={control}
            hint={strings.auth.password.hint(MIN_PASSWORD_LENGTH)}
            autoComplete="new-password"
            returnKeyType="done"
          />
          <PicturesField control={control} />
          {submitError && (
            <Notice tone="error" icon="alert-circle" message={submitError} />
          )}
          <Button
            icon="check"
            label={text.submit}
            isLoading={formState.isSubmitting}
            onPress={submitForm}
          />
        </>
      )}
    </AuthFormLayout>
  );
}
