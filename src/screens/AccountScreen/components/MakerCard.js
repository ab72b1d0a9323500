import { Image, StyleSheet, View } from 'react-native';
import { images } from '../../../assets';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { ProgressBar } from '../../../components/ProgressBar';
import { colors, radii, shadows, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.account;

export function MakerCard({ user, pendingXp }) {
  const { level, xpIntoLevel, xpForNextLevel } = user;
  const progressLabel = text.xpToNextLevel(
    xpForNextLevel - xpIntoLevel,
    level + 1,
  );

  return (
    <View style={styles.card}>
      <View style={styles.heroTile}>
        <View style={styles.heroDisc} />
        <Image
          source={images.heroes[user.defaultHeroIndex]}
          resizeMode="contain"
          style={styles.hero}
        />
      </View>
      <View style={styles.details}>
        <AppText variant="heading" numberOfLines={2}>
          {user.displayName}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {text.roles[user.role]}
        </AppText>
        <Chip
          tone="xp"
          icon="star"
          label={strings.common.level(level)}
          style={styles.levelChip}
        />
        <ProgressBar
          progress={xpIntoLevel / xpForNextLevel}
          label={progressLabel}
        />
        <AppText variant="caption" color={colors.textSecondary}>
          {progressLabel}
        </AppText>
        {pendingXp > 0 && (
          <AppText variant="captionBold" color={colors.accentText}>
            {text.pendingXp(pendingXp)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  heroTile: {
    width: 140,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.card,
    borderBottomLeftRadius: radii.card,
    backgroundColor: colors.tints.violet,
  },
  heroDisc: {
    position: 'absolute',
    width: 116,
    height: 116,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    opacity: 0.6,
  },
  hero: { width: 140, height: 176 },
  details: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
  },
  levelChip: { alignSelf: 'flex-start', marginVertical: spacing.xs },
});
