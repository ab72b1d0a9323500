import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { AuthFormLayout } from '../../components/AuthFormLayout';
import { BirthdayField } from '../../components/BirthdayField';
import { Button } from '../../components/Button';
import { ChoiceField } from '../../components/ChoiceField';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ControlledTextField } from '../../components/ControlledTextField';
import { EmailField } from '../../components/EmailField';
import { Notice } from '../../components/Notice';
import { PasswordField } from '../../components/PasswordField';
import { PrivacyNoticeLink } from '../../components/settings/PrivacyNoticeLink';
import { useApiForm } from '../../hooks/useApiForm';
import { useSession } from '../../hooks/useSession';
import { strings } from '../../translations';
import {
  isBoundaryBirthYear,
  isUnderEmailAccountAge,
  MIN_PASSWORD_LENGTH,
  signUpSchema,
} from '../../validation/accountSchemas';

const text = strings.auth;

const DEFAULT_VALUES = {
  displayName: '',
  birthYear: '',
  hasHadBirthday: undefined,
  email: '',
  password: '',
};
const ROLE_OPTIONS = [
  { value: 'maker', label: text.role.maker, icon: 'cube-outline' },
  { value: 'teacher', label: text.role.teacher, icon: 'school' },
];

export function SignUpScreen({ navigation, route }) {
  const { signUp } = useSession();
  const { control, formState, setFocus, submitForm, submitError, watch } =
    useApiForm({
      schema: signUpSchema,
      defaultValues: { ...DEFAULT_VALUES, role: route.params?.role ?? 'maker' },
      sendValues: signUp,
    });
  const [isConfirmingLeave, setIsConfirmingLeave] = useState(false);
  const leaveActionRef = useRef(null);
  const needsClassCode = isUnderEmailAccountAge(
    watch('birthYear'),
    watch('hasHadBirthday'),
  );
  const openAskGrownUp = () => navigation.navigate('AskGrownUp');
  usePreventRemove(formState.isDirty, ({ data }) => {
    leaveActionRef.current = data.action;
    setIsConfirmingLeave(true);
  });

  return (
    <AuthFormLayout
      title={text.signUpTitle}
      introduction={text.signUpIntroduction}
      heroIndex={0}
    >
      <ChoiceField
        control={control}
        name="role"
        label={text.role.label}
        options={ROLE_OPTIONS}
      />
      <ControlledTextField
        control={control}
        name="displayName"
        label={text.displayName.label}
        hint={text.displayName.hint}
        icon="emoticon-happy-outline"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('birthYear')}
      />
      <ControlledTextField
        control={control}
        name="birthYear"
        label={text.birthYear.label}
        icon="cake-variant-outline"
        inputMode="numeric"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={
          needsClassCode ? openAskGrownUp : () => setFocus('email')
        }
      />
      {isBoundaryBirthYear(watch('birthYear'), watch('role')) && (
        <BirthdayField control={control} />
      )}
      {needsClassCode ? (
        <>
          <Notice
            tone="info"
            icon="school"
            message={strings.classAccounts.signUpNeedsCode}
          />
          <Button
            icon="arrow-right"
            label={strings.classAccounts.next}
            onPress={openAskGrownUp}
          />
        </>
      ) : (
        <>
          <EmailField
            control={control}
            onSubmitEditing={() => setFocus('password')}
          />
          <PasswordField
            control={control}
            hint={text.password.hint(MIN_PASSWORD_LENGTH)}
            autoComplete="new-password"
            onSubmitEditing={submitForm}
          />
          {submitError && (
            <Notice tone="error" icon="alert-circle" message={submitError} />
          )}
          <Button
            label={text.createAccount}
            isLoading={formState.isSubmitting}
            onPress={submitForm}
          />
        </>
      )}
      <PrivacyNoticeLink />
      <ConfirmSheet
        isVisible={isConfirmingLeave}
        text={text.discard}
        onConfirm={() => navigation.dispatch(leaveActionRef.current)}
        onClose={() => setIsConfirmingLeave(false)}
      />
    </AuthFormLayout>
  );
}
