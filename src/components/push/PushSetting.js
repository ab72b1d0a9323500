import { useState } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { deletePushToken } from '../../api/settings';
import { useUserServices } from '../../hooks/useUserServices';
import { usePlatform } from '../../platform/PlatformContext';
import { spacing } from '../../theme';
import { strings } from '../../translations';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { SettingsSwitchRow } from '../settings/SettingsRow';
import { usePushOptIn } from './usePushOptIn';

const text = strings.settings.push;

/** The opt-in. It renders nothing where push is unavailable. */
export function PushSetting() {
  const { push } = usePlatform();
  const services = useUserServices();
  const { isAllowed, isEnabled, setHasOptedIn } = usePushOptIn();
  const [isDenied, setIsDenied] = useState(false);

  async function enablePush() {
    const token = await push.register({ shouldPrompt: true }).catch(() => null);
    setIsDenied(!token);
    setHasOptedIn(Boolean(token));
  }

  function disablePush() {
    setHasOptedIn(false);
    // Offline, the token stays until the session ends, and the device displays nothing.
    deletePushToken(services.client).catch(() => {});
  }

  if (!push) {
    return null;
  }
  return (
    <>
      <SettingsSwitchRow
        icon={isAllowed ? 'bell-ring' : 'bell-off'}
        tone="yellow"
        title={text.title}
        message={isAllowed ? text.message : text.notAllowed}
        isChecked={isEnabled}
        disabled={!isAllowed}
        onPress={isEnabled ? disablePush : enablePush}
      />
      {isDenied && (
        <View style={styles.denial}>
          <Notice icon="bell-off" message={text.denied} />
          <Button
            isCompact
            variant="secondary"
            icon="cog"
            label={text.openSettings}
            onPress={() => Linking.openSettings()}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  denial: { gap: spacing.sm, paddingBottom: spacing.sm },
});
