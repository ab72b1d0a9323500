import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import { useForm } from 'react-hook-form';
import { MAX_TITLE_LENGTH } from '../config/limits';
import { strings } from '../translations';
import { createTextSchema } from '../validation/createTextSchema';
import { Button } from './Button';
import { ControlledTextField } from './ControlledTextField';
import { Sheet } from './Sheet';

const text = strings.common.rename;

const resolver = joiResolver(
  Joi.object({
    title: createTextSchema({
      maxLength: MAX_TITLE_LENGTH,
      tooShortMessage: text.empty,
      tooLongMessage: text.tooLong(MAX_TITLE_LENGTH),
    }),
  }),
);

/** Asks for a design's title. Closes once `onRename(title)` has resolved. */
export function RenameSheet({ isVisible, title, onRename, onClose, onHidden }) {
  return (
    <Sheet
      isVisible={isVisible}
      title={text.title}
      onClose={onClose}
      onHidden={onHidden}
    >
      <RenameForm title={title} onRename={onRename} onClose={onClose} />
    </Sheet>
  );
}

function RenameForm({ title, onRename, onClose }) {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver,
    defaultValues: { title },
  });

  const submitForm = handleSubmit(async values => {
    try {
      await onRename(values.title);
      onClose();
    } catch {
      setError('title', { message: text.failed });
    }
  });

  return (
    <>
      <ControlledTextField
        control={control}
        name="title"
        label={text.label}
        icon="pencil"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <Button
        label={text.submit}
        icon="check"
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
