import { useState } from 'react';
import { describeRequestFailure } from '../../api/describeRequestFailure';
import { useApiForm } from '../../hooks/useApiForm';
import { useSession } from '../../hooks/useSession';
import { strings } from '../../translations';
import { joinCodeSchema } from '../../validation/classCodeSchemas';
import { Button } from '../Button';
import { FieldMessage } from '../FieldMessage';
import { Sheet } from '../Sheet';
import { ClassPreviewCard } from './ClassPreviewCard';
import { CodeField } from './CodeField';

const text = strings.classroom.join;

function CodeForm({ onPreview }) {
  const { previewClass } = useSession();
  const { control, formState, submitForm, submitError } = useApiForm({
    schema: joinCodeSchema,
    defaultValues: { joinCode: '' },
    sendValues: async ({ joinCode }) =>
      onPreview({ ...(await previewClass(joinCode)), joinCode }),
  });
  return (
    <>
      <CodeField
        autoFocus
        control={control}
        name="joinCode"
        label={strings.classAccounts.joinCode.label}
        hint={strings.classAccounts.join.codePrompt}
        onSubmitEditing={submitForm}
      />
      <FieldMessage error={submitError} />
      <Button
        icon="arrow-right"
        label={strings.classAccounts.next}
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}

function Confirmation({ preview, onJoined, onBack }) {
  const { joinClass } = useSession();
  const [isJoining, setIsJoining] = useState(false);
  const [failureMessage, setFailureMessage] = useState(null);

  async function confirmClass() {
    setIsJoining(true);
    setFailureMessage(null);
    try {
      await joinClass(preview.joinCode);
      onJoined();
    } catch (error) {
      setFailureMessage(describeRequestFailure(error));
      setIsJoining(false);
    }
  }

  return (
    <>
      <ClassPreviewCard preview={preview} />
      <FieldMessage error={failureMessage} />
      <Button
        icon="check-bold"
        label={text.confirm}
        isLoading={isJoining}
        onPress={confirmClass}
      />
      <Button variant="secondary" label={text.otherCode} onPress={onBack} />
    </>
  );
}

/** Adds the signed-in user to a class: the code, then which class it is and what its teacher sees. */
export function JoinClassSheet({ isVisible, onClose }) {
  const [preview, setPreview] = useState(null);
  const clearPreview = () => setPreview(null);
  return (
    <Sheet
      isVisible={isVisible}
      title={text.open}
      onClose={onClose}
      onHidden={clearPreview}
    >
      {preview ? (
        <Confirmation
          preview={preview}
          onJoined={onClose}
          onBack={clearPreview}
        />
      ) : (
        <CodeForm onPreview={setPreview} />
      )}
    </Sheet>
  );
}
