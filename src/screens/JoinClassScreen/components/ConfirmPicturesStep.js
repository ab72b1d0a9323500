import { useState } from 'react';
import { describeRequestFailure } from '../../../api/describeRequestFailure';
import { Button } from '../../../components/Button';
import { PicturePad } from '../../../components/classAccounts/PicturePad';
import { StepLayout } from '../../../components/classAccounts/StepLayout';
import { Notice } from '../../../components/Notice';
import { PICTURE_PASSWORD_LENGTH } from '../../../config/loginPictures';
import { strings } from '../../../translations';

const text = strings.classAccounts.join;

/** Repeating the picture password creates the account. */
export function ConfirmPicturesStep({ flow, layoutProps }) {
  const [pictureIds, setPictureIds] = useState([]);
  const [hasMismatch, setHasMismatch] = useState(false);
  const [failureMessage, setFailureMessage] = useState(null);
  const isConfirmed = pictureIds.length === PICTURE_PASSWORD_LENGTH;

  function joinClass() {
    setFailureMessage(null);
    flow
      .joinClass()
      .catch(error => setFailureMessage(describeRequestFailure(error)));
  }

  function changePictures(newIds) {
    const isComplete = newIds.length === PICTURE_PASSWORD_LENGTH;
    const isMatch = newIds.join() === flow.answers.pictureIds.join();
    const isMismatch = isComplete && !isMatch;
    setHasMismatch(isMismatch);
    setPictureIds(isMismatch ? [] : newIds);
    if (isMatch) {
      joinClass();
    }
  }

  return (
    <StepLayout
      {...layoutProps}
      prompt={hasMismatch ? text.mismatch : text.confirmPrompt}
      hint={text.confirmHint}
      footer={
        isConfirmed ? (
          <>
            {failureMessage && (
              <Notice
                tone="error"
                icon="alert-circle"
                message={failureMessage}
              />
            )}
            <Button
              icon="refresh"
              label={flow.isJoining ? text.joining : strings.common.tryAgain}
              isLoading={flow.isJoining}
              onPress={joinClass}
            />
          </>
        ) : (
          <Button
            variant={hasMismatch ? 'xp' : 'secondary'}
            icon="eye"
            label={text.showPictures}
            onPress={flow.showPreviousStep}
          />
        )
      }
    >
      <PicturePad
        pictureIds={pictureIds}
        isDisabled={isConfirmed}
        onChange={changePictures}
      />
    </StepLayout>
  );
}
