import { useState } from 'react';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useSession } from '../hooks/useSession';
import { strings } from '../translations';
import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { Notice } from './Notice';
import { showToast } from './toast';

const text = strings.account;

/** Sends the queue, and asks before signing out if any design is still only on this device. */
export function SignOutButton() {
  const { listUnsentTitles, signOut } = useSession();
  const isClassAccount = useCurrentUser()?.accountType === 'class';
  const [isSending, setIsSending] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const [unsentTitles, setUnsentTitles] = useState([]);

  function confirmSignOut() {
    return signOut().catch(() =>
      showToast({ type: 'error', message: text.signOutFailed }),
    );
  }

  async function requestSignOut() {
    setIsSending(true);
    const titles = await listUnsentTitles();
    setIsSending(false);
    if (titles.length === 0) {
      await confirmSignOut();
    } else {
      setUnsentTitles(titles);
      setIsConfirming(true);
    }
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={isClassAccount ? 'account-switch' : 'logout'}
        label={
          isClassAccount
            ? strings.classAccounts.stillYou.switchMaker
            : text.signOut
        }
        isLoading={isSending}
        onPress={requestSignOut}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        text={text.confirmSignOut}
        confirmIcon="logout"
        onConfirm={confirmSignOut}
        onClose={() => setIsConfirming(false)}
      >
        {unsentTitles.map((title, index) => (
          <Notice key={index} icon="cube-outline" message={title} />
        ))}
      </ConfirmSheet>
    </>
  );
}
