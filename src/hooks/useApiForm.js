import { joiResolver } from '@hookform/resolvers/joi';
import { useForm } from 'react-hook-form';
import { strings } from '../translations';

/**
 * A form that validates with `schema` and then calls `sendValues`. A refusal
 * shows beside the field that the server names, or else as `submitError`.
 */
export function useApiForm({ schema, defaultValues, sendValues }) {
  const form = useForm({ resolver: joiResolver(schema), defaultValues });

  function showRefusal({ fieldErrors, userMessage }) {
    const fieldNames = Object.keys(fieldErrors ?? {}).filter(
      name => name in defaultValues,
    );
    for (const name of fieldNames) {
      form.setError(
        name,
        { message: fieldErrors[name] },
        { shouldFocus: true },
      );
    }
    if (fieldNames.length === 0) {
      form.setError('root.submit', {
        message: userMessage ?? strings.common.unexpectedError,
      });
    }
  }

  return {
    ...form,
    submitForm: form.handleSubmit(values =>
      sendValues(values).catch(showRefusal),
    ),
    submitError: form.formState.errors.root?.submit?.message,
  };
}
