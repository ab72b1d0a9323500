import { Button } from '../../../components/Button';
import { PicturePad } from '../../../components/classAccounts/PicturePad';
import { StepLayout } from '../../../components/classAccounts/StepLayout';
import { PICTURE_PASSWORD_LENGTH } from '../../../config/loginPictures';
import { strings } from '../../../translations';

const text = strings.classAccounts;

export function PicturesStep({ flow, layoutProps }) {
  const { pictureIds } = flow.answers;
  return (
    <StepLayout
      {...layoutProps}
      prompt={text.join.picturesPrompt}
      hint={text.join.picturesHint}
      footer={
        <Button
          icon="arrow-right"
          label={text.next}
          isDisabled={pictureIds.length < PICTURE_PASSWORD_LENGTH}
          onPress={flow.showNextStep}
        />
      }
    >
      <PicturePad
        pictureIds={pictureIds}
        onChange={newIds => flow.updateAnswers({ pictureIds: newIds })}
      />
    </StepLayout>
  );
}
