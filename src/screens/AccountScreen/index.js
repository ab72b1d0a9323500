import { LoginCodeCard } from '../../components/classAccounts/LoginCodeCard';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PushSetting } from '../../components/push/PushSetting';
import { SettingsGroup } from '../../components/settings/SettingsGroup';
import { SettingsPage } from '../../components/settings/SettingsPage';
import { SettingsRow } from '../../components/settings/SettingsRow';
import { SignOutButton } from '../../components/SignOutButton';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { strings } from '../../translations';
import { ClassSection } from './components/ClassSection';
import { CredentialSettings } from './components/CredentialSettings';
import { MakerCard } from './components/MakerCard';
import { SafetySettings } from './components/SafetySettings';
import { TextSizeSetting } from './components/TextSizeSetting';

const text = strings.account;
const { groups } = strings.settings;

export function AccountScreen({ navigation }) {
  const user = useCurrentUser();
  const { isOffline, pendingCount, failedCount } = useSyncStatus();
  const unsentCount = pendingCount + failedCount;

  return (
    <SettingsPage title={text.title}>
      {isOffline && <OfflineBanner />}
      <MakerCard user={user} />
      {unsentCount > 0 ? (
        <Notice
          icon="cloud-upload-outline"
          message={text.notUploaded(unsentCount)}
        />
      ) : (
        <Notice
          tone="success"
          icon="cloud-check-outline"
          message={text.uploaded}
        />
      )}
      <SignOutButton />
      {user.loginCode && <LoginCodeCard loginCode={user.loginCode} />}
      {user.role === 'maker' && <ClassSection user={user} />}
      <CredentialSettings user={user} />
      <SettingsGroup title={groups.device}>
        <TextSizeSetting />
        <PushSetting />
      </SettingsGroup>
      <SafetySettings />
      <SettingsGroup title={groups.data}>
        <SettingsRow
          icon="download"
          tone="green"
          title={strings.settings.downloadData}
          onPress={() => navigation.navigate('DataDownload')}
        />
        <SettingsRow
          icon="delete"
          tone="orange"
          title={strings.settings.deleteAccount}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </SettingsGroup>
    </SettingsPage>
  );
}
