import { joiResolver } from '@hookform/resolvers/joi';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { images } from '../../../assets';
import { Button } from '../../../components/Button';
import { CodeField } from '../../../components/classAccounts/CodeField';
import { StepLayout } from '../../../components/classAccounts/StepLayout';
import { StepPicture } from '../../../components/classAccounts/StepPicture';
import { strings } from '../../../translations';
import { loginCodeSchema } from '../../../validation/classCodeSchemas';

const text = strings.classAccounts;
const resolver = joiResolver(loginCodeSchema);

export function LoginCodeStep({ initialCode, initialError, onSubmit, onBack }) {
  const { control, handleSubmit, setError } = useForm({
    resolver,
    defaultValues: { loginCode: initialCode },
  });
  const submitForm = handleSubmit(onSubmit);

  useEffect(() => {
    if (initialError) {
      setError('loginCode', { message: initialError });
    }
  }, [initialError, setError]);

  return (
    <StepLayout
      title={text.signIn.title}
      onBack={onBack}
      prompt={text.signIn.codePrompt}
      footer={
        <Button icon="arrow-right" label={text.next} onPress={submitForm} />
      }
    >
      <StepPicture source={images.signInCard} />
      <CodeField
        control={control}
        name="loginCode"
        label={text.loginCode.label}
        hint={text.signIn.codeHint}
        onSubmitEditing={submitForm}
      />
    </StepLayout>
  );
}
