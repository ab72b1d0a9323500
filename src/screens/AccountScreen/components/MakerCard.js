import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { HeroAvatar } from '../../../components/HeroAvatar';
import { colors, radii, shadows, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.account;

export function MakerCard({ user }) {
  return (
    <View style={styles.card}>
      <HeroAvatar maker={user} size={72} />
      <View style={styles.details}>
        <AppText variant="heading">{user.displayName}</AppText>
        <AppText variant="captionBold" color={colors.textSecondary}>
          {text.roles[user.role]}
        </AppText>
        {user.email && (
          <AppText variant="caption" color={colors.textSecondary}>
            {text.signedInAs(user.email)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  details: { flex: 1 },
});
