import { useQuery } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useQueryStatus } from '../../hooks/useQueryStatus';
import { useSession } from '../../hooks/useSession';
import { strings } from '../../translations';
import { showToast } from '../toast';
import { SettingsRow } from './SettingsRow';

const text = strings.settings.contact;

/** The operator's address, signed in or out. Only an email account is sent to the mail app. */
export function ContactRow() {
  const user = useCurrentUser();
  const { fetchContact } = useSession();
  const query = useQuery({
    queryKey: [user?.id, 'contact'],
    queryFn: fetchContact,
  });
  const { error, refresh } = useQueryStatus(query);
  const email = query.data?.email;

  function openMailApp() {
    const showAddress = () => showToast({ message: text.noMailApp(email) });
    if (user?.isMinor === false) {
      Linking.openURL(`mailto:${email}`).catch(showAddress);
    } else {
      showAddress();
    }
  }

  return (
    <SettingsRow
      icon="email"
      tone="blue"
      title={text.title}
      message={email ?? (error ? text.failed : text.loading)}
      onPress={email ? openMailApp : refresh}
    />
  );
}
