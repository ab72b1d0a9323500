import { useSelector } from 'react-redux';
import { Notice } from '../../components/Notice';
import { ContactRow } from '../../components/settings/ContactRow';
import { useSession } from '../../hooks/useSession';
import { selectSuspensionMessage } from '../../state/currentUserSlice';
import { strings } from '../../translations';

/** Says why the server ended the previous session, if it did. */
export function SessionEndNotice() {
  const { wasSessionExpired } = useSession();
  const suspensionMessage = useSelector(selectSuspensionMessage);
  if (suspensionMessage) {
    return (
      <>
        <Notice icon="pause-circle" message={suspensionMessage} />
        <ContactRow />
      </>
    );
  }
  return wasSessionExpired ? (
    <Notice icon="shield-check" message={strings.auth.sessionExpired} />
  ) : null;
}
