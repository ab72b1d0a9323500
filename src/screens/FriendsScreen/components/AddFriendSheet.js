import { Button } from '../../../components/Button';
import { CodeField } from '../../../components/classAccounts/CodeField';
import { FieldMessage } from '../../../components/FieldMessage';
import { Sheet } from '../../../components/Sheet';
import { useApiForm } from '../../../hooks/useApiForm';
import { useFriendActions } from '../../../hooks/useFriends';
import { strings } from '../../../translations';
import { friendCodeSchema } from '../../../validation/friendSchemas';

const text = strings.friends.add;

function CodeForm({ isMinor, onSent }) {
  const { addByCode } = useFriendActions();
  const { control, formState, submitForm, submitError } = useApiForm({
    schema: friendCodeSchema,
    defaultValues: { friendCode: '' },
    async sendValues({ friendCode }) {
      onSent(await addByCode(friendCode));
    },
  });
  return (
    <>
      <CodeField
        autoFocus
        control={control}
        name="friendCode"
        label={text.label}
        hint={isMinor ? text.classHint : text.hint}
        onSubmitEditing={formState.isSubmitting ? undefined : submitForm}
      />
      <FieldMessage error={submitError} />
      <Button
        icon="account-plus"
        label={text.submit}
        isLoading={formState.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}

export function AddFriendSheet({ isMinor, onSent, ...sheetProps }) {
  return (
    <Sheet title={text.title} {...sheetProps}>
      <CodeForm isMinor={isMinor} onSent={onSent} />
    </Sheet>
  );
}
