import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { SettingsGroup } from '../../../components/settings/SettingsGroup';
import { SettingsRow } from '../../../components/settings/SettingsRow';
import { TextFieldSheet } from '../../../components/TextFieldSheet';
import { useSession } from '../../../hooks/useSession';
import { strings } from '../../../translations';
import { displayNameSchema } from '../../../validation/accountSchemas';

const text = strings.settings;
const DISPLAY_NAME_TEXT = { ...strings.auth.displayName, ...text.displayName };

function EmailAccountRows({ user }) {
  const navigation = useNavigation();
  const { changeDisplayName } = useSession();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <>
      <SettingsRow
        icon="emoticon-happy"
        tone="yellow"
        title={text.displayName.title}
        onPress={() => setIsRenaming(true)}
      />
      <SettingsRow
        icon="lock"
        tone="blue"
        title={text.password.title}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <TextFieldSheet
        isVisible={isRenaming}
        text={DISPLAY_NAME_TEXT}
        schema={displayNameSchema}
        defaultValue={user.displayName}
        onSubmit={changeDisplayName}
        onClose={() => setIsRenaming(false)}
      />
    </>
  );
}

/** A class account has nothing to change until it is old enough to add an email. */
export function CredentialSettings({ user }) {
  const navigation = useNavigation();
  const isEmailAccount = user.accountType === 'email';
  if (!isEmailAccount && user.emailEligibility === 'none') {
    return null;
  }
  return (
    <SettingsGroup title={text.groups.account}>
      {isEmailAccount ? (
        <EmailAccountRows user={user} />
      ) : (
        <SettingsRow
          icon="email-plus"
          tone="blue"
          title={text.addEmail.title}
          message={text.addEmail.summary}
          onPress={() => navigation.navigate('AddEmail')}
        />
      )}
    </SettingsGroup>
  );
}
