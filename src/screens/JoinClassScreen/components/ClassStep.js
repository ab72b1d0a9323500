import { images } from '../../../assets';
import { Button } from '../../../components/Button';
import { ClassPreviewCard } from '../../../components/classAccounts/ClassPreviewCard';
import { StepLayout } from '../../../components/classAccounts/StepLayout';
import { StepPicture } from '../../../components/classAccounts/StepPicture';
import { strings } from '../../../translations';

const text = strings.classAccounts.join;

export function ClassStep({ flow, layoutProps }) {
  return (
    <StepLayout
      {...layoutProps}
      prompt={text.classPrompt}
      footer={
        <Button
          icon="check-bold"
          label={text.confirmClass}
          onPress={flow.showNextStep}
        />
      }
    >
      <StepPicture source={images.school} minHeight={120} />
      <ClassPreviewCard preview={flow.answers.preview} />
    </StepLayout>
  );
}
