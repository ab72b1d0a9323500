import { useState } from 'react';
import { Button } from '../../../components/Button';
import { PicturePad } from '../../../components/classAccounts/PicturePad';
import { StepLayout } from '../../../components/classAccounts/StepLayout';
import { Notice } from '../../../components/Notice';
import { PICTURE_PASSWORD_LENGTH } from '../../../config/loginPictures';
import { strings } from '../../../translations';

const text = strings.privacy.deletion;

/** Unlike at sign-in, the last picture sends nothing: deleting takes a further tap. */
export function PicturesStep({ onConfirm, ...layoutProps }) {
  const [pictureIds, setPictureIds] = useState([]);
  const [isSending, setIsSending] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  function changePictures(newPictureIds) {
    setPictureIds(newPictureIds);
    setErrorMessage(null);
  }

  async function submitPictures() {
    setIsSending(true);
    try {
      await onConfirm({ pictureIds });
    } catch (error) {
      setErrorMessage(error.userMessage ?? strings.common.unexpectedError);
      setPictureIds([]);
      setIsSending(false);
    }
  }

  return (
    <StepLayout
      {...layoutProps}
      prompt={text.picturesPrompt}
      footer={
        <>
          {errorMessage && (
            <Notice tone="error" icon="alert" message={errorMessage} />
          )}
          <Button
            variant="danger"
            icon="delete"
            label={text.confirm}
            isDisabled={pictureIds.length < PICTURE_PASSWORD_LENGTH}
            isLoading={isSending}
            onPress={submitPictures}
          />
        </>
      }
    >
      <PicturePad
        pictureIds={pictureIds}
        isDisabled={isSending}
        onChange={changePictures}
      />
    </StepLayout>
  );
}
