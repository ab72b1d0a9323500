import { useState } from 'react';
import { postAccountPictures } from '../../api/admin';
import { useAdminWrite } from '../../components/admin/useAdminQuery';
import { AppText } from '../../components/AppText';
import { LoginCodeCard } from '../../components/classAccounts/LoginCodeCard';
import { PictureSlots } from '../../components/classAccounts/PictureSlots';
import { FieldMessage } from '../../components/FieldMessage';
import { Notice } from '../../components/Notice';
import { AsyncButton } from '../../components/teaching/AsyncButton';
import { colors } from '../../theme';
import { strings } from '../../translations';
import { useRequestError } from './useRequestError';

const text = strings.admin.account;

/** Asks first, then shows the new credentials until it unmounts. */
export function ResetPicturesForm({ userId }) {
  const sendWrite = useAdminWrite();
  const [credentials, setCredentials] = useState(null);
  const { error, runRequest } = useRequestError();

  async function resetPictures() {
    setCredentials(
      await sendWrite(client => postAccountPictures(client, userId)),
    );
  }

  return credentials ? (
    <>
      <LoginCodeCard
        loginCode={credentials.loginCode}
        title={text.loginCode}
        hint={text.loginCodeHint}
      />
      <PictureSlots pictureIds={credentials.pictureIds} />
      <Notice icon="eye-off" message={text.resetDone} />
    </>
  ) : (
    <>
      <AppText color={colors.textSecondary}>{text.resetMessage}</AppText>
      <FieldMessage error={error} />
      <AsyncButton
        variant="danger"
        icon="autorenew"
        label={text.confirmReset}
        onPress={() => runRequest(resetPictures)}
      />
    </>
  );
}
