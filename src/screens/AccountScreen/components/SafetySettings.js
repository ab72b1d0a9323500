import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ContactRow } from '../../../components/settings/ContactRow';
import { SettingsGroup } from '../../../components/settings/SettingsGroup';
import { SettingsRow } from '../../../components/settings/SettingsRow';
import { CommunityRules } from '../../../components/share/CommunityRules';
import { Sheet } from '../../../components/Sheet';
import { strings } from '../../../translations';

const text = strings.settings;

export function SafetySettings() {
  const navigation = useNavigation();
  const [areRulesVisible, setAreRulesVisible] = useState(false);
  return (
    <SettingsGroup title={text.groups.safety}>
      <SettingsRow
        icon="hand-heart"
        tone="green"
        title={text.rules}
        onPress={() => setAreRulesVisible(true)}
      />
      <SettingsRow
        icon="account-cancel"
        tone="orange"
        title={strings.sharedDesign.blockedMakers.title}
        onPress={() => navigation.navigate('BlockedMakers')}
      />
      <SettingsRow
        icon="shield-lock"
        tone="violet"
        title={text.privacy.title}
        onPress={() => navigation.navigate('PrivacyNotice')}
      />
      <ContactRow />
      <Sheet
        isVisible={areRulesVisible}
        title={text.groups.safety}
        onClose={() => setAreRulesVisible(false)}
      >
        <CommunityRules />
      </Sheet>
    </SettingsGroup>
  );
}
