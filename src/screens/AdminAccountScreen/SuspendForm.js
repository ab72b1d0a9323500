import { useState } from 'react';
import { putSuspension } from '../../api/admin';
import { ChoiceGroup } from '../../components/admin/ChoiceGroup';
import { useAdminWrite } from '../../components/admin/useAdminQuery';
import { AppText } from '../../components/AppText';
import { AsyncButton } from '../../components/teaching/AsyncButton';
import { showToast } from '../../components/toast';
import { colors } from '../../theme';
import { strings } from '../../translations';
import { useRequestError } from './useRequestError';

const text = strings.admin.account;

export function SuspendForm({ userId, onDone }) {
  const sendWrite = useAdminWrite();
  const [reason, setReason] = useState(null);
  const { error, runRequest } = useRequestError();

  async function suspendAccount() {
    await sendWrite(client => putSuspension(client, userId, reason));
    onDone();
    showToast({ type: 'success', message: text.suspendedToast });
  }

  return (
    <>
      <AppText color={colors.textSecondary}>{text.suspendMessage}</AppText>
      <ChoiceGroup
        label={text.reason}
        titles={text.reasons}
        value={reason}
        error={error}
        onChange={setReason}
      />
      <AsyncButton
        variant="danger"
        icon="pause-circle"
        label={text.confirmSuspend}
        isDisabled={!reason}
        onPress={() => runRequest(suspendAccount)}
      />
    </>
  );
}
