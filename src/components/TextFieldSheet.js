import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import { useForm } from 'react-hook-form';
import { describeRequestFailure } from '../api/describeRequestFailure';
import { Button } from './Button';
import { ControlledTextField } from './ControlledTextField';
import { Sheet } from './Sheet';

function describeRefusal(error) {
  const [fieldMessage] = Object.values(error.fieldErrors ?? {});
  return fieldMessage ?? describeRequestFailure(error);
}

/**
 * Asks for one line of text that matches the Joi `schema`, and closes once `onSubmit(value)` has
 * resolved. `text` holds `title`, `label`, `submit` and optionally `hint` and `placeholder`.
 */
export function TextFieldSheet({ isVisible, onHidden, ...formProps }) {
  return (
    <Sheet
      isVisible={isVisible}
      title={formProps.text.title}
      onClose={formProps.onClose}
      onHidden={onHidden}
    >
      <TextFieldForm {...formProps} />
    </Sheet>
  );
}

function TextFieldForm({
  text,
  schema,
  defaultValue = '',
  describeFailure = describeRefusal,
  onSubmit,
  onClose,
}) {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: joiResolver(Joi.object({ value: schema })),
    defaultValues: { value: defaultValue },
  });

  const submitValue = handleSubmit(async ({ value }) => {
    try {
      await onSubmit(value);
      onClose();
    } catch (error) {
      setError('value', { message: describeFailure(error) });
    }
  });

  return (
    <>
      <ControlledTextField
        control={control}
        name="value"
        label={text.label}
        hint={text.hint}
        placeholder={text.placeholder}
        icon="pencil"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={formState.isSubmitting ? undefined : submitValue}
      />
      <Button
        label={text.submit}
        icon="check"
        isLoading={formState.isSubmitting}
        onPress={submitValue}
      />
    </>
  );
}
