import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { HeroAvatar } from '../../../components/HeroAvatar';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { ProgressBar } from '../../../components/ProgressBar';
import { XpRing } from '../../../components/XpRing';
import { colors, radii, shadows, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';

/** The user's hero, level and confirmed XP. */
export function LevelBar({ user, onOpenProfile, onOpenLevels }) {
  const progress = user.xpIntoLevel / user.xpForNextLevel;
  const levelText = strings.common.level(user.level);
  const xpText = strings.common.xpProgress(
    user.xpIntoLevel,
    user.xpForNextLevel,
  );

  return (
    <View style={styles.bar}>
      <PressableScale label={strings.world.openProfile} onPress={onOpenProfile}>
        <XpRing size={56} progress={progress}>
          <HeroAvatar maker={user} size={45} />
        </XpRing>
        <View style={styles.settingsBadge}>
          <Icon name="cog" size={14} color={colors.textInverse} />
        </View>
      </PressableScale>
      <PressableScale
        label={strings.world.openLevels(levelText, xpText)}
        pressedScale={0.97}
        onPress={onOpenLevels}
        style={styles.details}
      >
        <View style={styles.textRow}>
          <AppText variant="subheading">{levelText}</AppText>
          <AppText variant="captionBold" color={colors.textSecondary}>
            {xpText}
          </AppText>
        </View>
        <ProgressBar progress={progress} label={xpText} />
      </PressableScale>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xs,
    paddingRight: spacing.xl,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  settingsBadge: {
    position: 'absolute',
    right: -4,
    bottom: -2,
    padding: 2,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  details: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingBottom: spacing.xs,
  },
  textRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
