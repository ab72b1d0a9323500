import { useNavigation } from '@react-navigation/native';
import { images } from '../../../assets';
import { Button } from '../../../components/Button';
import { CodeField } from '../../../components/classAccounts/CodeField';
import { StepLayout } from '../../../components/classAccounts/StepLayout';
import { StepPicture } from '../../../components/classAccounts/StepPicture';
import { FieldMessage } from '../../../components/FieldMessage';
import { useApiForm } from '../../../hooks/useApiForm';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import { useSession } from '../../../hooks/useSession';
import { strings } from '../../../translations';
import { joinCodeSchema } from '../../../validation/classCodeSchemas';

const text = strings.classAccounts;

export function CodeStep({ flow, layoutProps }) {
  const navigation = useNavigation();
  const { previewClass } = useSession();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { control, formState, submitForm, submitError } = useApiForm({
    schema: joinCodeSchema,
    defaultValues: { joinCode: flow.answers.joinCode },
    async sendValues({ joinCode }) {
      const preview = await previewClass(joinCode);
      flow.updateAnswers({
        joinCode,
        preview,
        displayName: preview.nameOptions[0],
      });
      flow.showNextStep();
    },
  });

  return (
    <StepLayout
      {...layoutProps}
      prompt={text.join.codePrompt}
      footer={
        <>
          <Button
            icon="arrow-right"
            label={text.next}
            isLoading={formState.isSubmitting}
            onPress={submitForm}
          />
          {!isKeyboardVisible && (
            <Button
              variant="secondary"
              icon="help-circle"
              label={text.join.noCode}
              onPress={() => navigation.navigate('AskGrownUp')}
            />
          )}
        </>
      }
    >
      <StepPicture source={images.classCode} />
      <CodeField
        control={control}
        name="joinCode"
        label={text.joinCode.label}
        onSubmitEditing={submitForm}
      />
      <FieldMessage error={submitError} />
    </StepLayout>
  );
}
