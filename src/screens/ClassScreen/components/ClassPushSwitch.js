import { useState } from 'react';
import { SettingsSwitchRow } from '../../../components/settings/SettingsRow';
import { useClassActions } from '../../../hooks/useClassActions';
import { strings } from '../../../translations';

const text = strings.settings.push.classSetting;

export function ClassPushSwitch({ schoolClass: { id, isPushEnabled } }) {
  const { setPushEnabled } = useClassActions(id);
  const [isSending, setIsSending] = useState(false);

  async function togglePush() {
    setIsSending(true);
    await setPushEnabled(!isPushEnabled);
    setIsSending(false);
  }

  return (
    <SettingsSwitchRow
      icon="bell-ring"
      tone="yellow"
      title={text.title}
      message={text.message}
      isChecked={isPushEnabled}
      disabled={isSending}
      onPress={togglePush}
    />
  );
}
