import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { images } from '../../assets';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Gradient } from '../../components/Gradient';
import { PressableScale } from '../../components/PressableScale';
import { useDeviceAccounts } from '../../hooks/useDeviceAccounts';
import { colors, gradients, radii, sizes, spacing } from '../../theme';
import { strings } from '../../translations';
import { SessionEndNotice } from './SessionEndNotice';
import { Cloud } from './components/Cloud';
import { DeviceAccountsButton } from './components/DeviceAccountsButton';

export function WelcomeScreen({ navigation }) {
  const insets = useSafeAreaInsets();
  const deviceAccounts = useDeviceAccounts();
  const openClassStart = () => navigation.navigate('ClassStart');

  return (
    <Gradient
      colors={gradients.skyToSea}
      direction="vertical"
      style={styles.screen}
    >
      <View style={[styles.titles, { marginTop: insets.top }]}>
        <AppText
          role="heading"
          variant="display"
          color={colors.wordmark}
          allowFontScaling={false}
        >
          {strings.common.appName}
        </AppText>
        <AppText variant="subheading">{strings.auth.tagline}</AppText>
      </View>
      <View style={styles.pictureArea}>
        <Cloud width={92} style={styles.leftCloud} />
        <Cloud width={68} style={styles.rightCloud} />
        <Image
          source={images.welcomeIsland}
          resizeMode="contain"
          style={styles.picture}
        />
      </View>
      <View
        style={[styles.panel, { paddingBottom: insets.bottom + spacing.sm }]}
      >
        <SessionEndNotice />
        {deviceAccounts.length > 0 && (
          <DeviceAccountsButton
            accounts={deviceAccounts}
            onPress={openClassStart}
          />
        )}
        <Button
          label={strings.auth.startMaking}
          icon="cube-outline"
          onPress={() => navigation.navigate('SignUp')}
        />
        <Button
          variant="secondary"
          label={strings.classAccounts.joinWithCode}
          icon="school"
          onPress={openClassStart}
        />
        <PressableScale
          label={strings.auth.signIn}
          onPress={() => navigation.navigate('SignIn')}
          style={styles.signInLink}
        >
          <AppText color={colors.textSecondary} align="center">
            {strings.classAccounts.hasEmailAccount}{' '}
            <AppText variant="bodyBold" color={colors.primary}>
              {strings.auth.signIn}
            </AppText>
          </AppText>
        </PressableScale>
      </View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  leftCloud: { position: 'absolute', top: '10%', left: '4%' },
  rightCloud: { position: 'absolute', top: '4%', right: '7%' },
  titles: { alignItems: 'center', paddingTop: spacing.xxl },
  pictureArea: { flex: 1, width: '100%', maxWidth: 760, padding: spacing.xs },
  picture: { width: '100%', height: '100%' },
  signInLink: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginTop: -spacing.sm,
  },
  panel: {
    width: '100%',
    maxWidth: sizes.panelMaxWidth,
    gap: spacing.md,
    padding: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
});
