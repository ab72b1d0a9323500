import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { HeroAvatar } from '../../../components/HeroAvatar';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { colors, radii, spacing } from '../../../theme';
import { strings } from '../../../translations';

const MAX_AVATAR_COUNT = 3;

/** Leads a returning child to the class accounts that have used this device. */
export function DeviceAccountsButton({ accounts, onPress }) {
  const label = strings.classAccounts.findHero;
  return (
    <PressableScale
      label={label}
      pressedScale={0.97}
      onPress={onPress}
      style={styles.button}
    >
      <View style={styles.avatars}>
        {accounts.slice(0, MAX_AVATAR_COUNT).map(account => (
          <View key={account.id} style={styles.avatar}>
            <HeroAvatar maker={account} size={44} />
          </View>
        ))}
      </View>
      <AppText variant="subheading" style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-right" size={28} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.xp,
  },
  avatars: { flexDirection: 'row', paddingRight: spacing.md },
  avatar: {
    marginRight: -spacing.md,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.pill,
  },
  label: { flex: 1 },
});
