import { Image, StyleSheet, View } from 'react-native';
import { images } from '../../../assets';
import { AppText } from '../../../components/AppText';
import { Gradient } from '../../../components/Gradient';
import { HeroFigure } from '../../../components/HeroFigure';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { Islet } from '../../../components/progress/Islet';
import { XpRing } from '../../../components/XpRing';
import { getTitleId } from '../../../config/levelRewards';
import { colors, gradients, radii, shadows, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.progress;
const HERO_WIDTH = 140;

function LevelSummary({ user, pendingXp, onPress }) {
  const { level, xpIntoLevel, xpForNextLevel } = user;
  const levelText = strings.common.level(level);
  const distance = text.xpToLevel(xpForNextLevel - xpIntoLevel, level + 1);

  return (
    <PressableScale
      label={`${levelText}, ${distance}`}
      pressedScale={0.97}
      onPress={onPress}
      style={styles.level}
    >
      <XpRing size={56} progress={xpIntoLevel / xpForNextLevel}>
        <AppText variant="heading" maxFontSizeMultiplier={1.2}>
          {level}
        </AppText>
      </XpRing>
      <View style={styles.levelText}>
        <AppText variant="subheading">{levelText}</AppText>
        <AppText
          variant={pendingXp > 0 ? 'captionBold' : 'caption'}
          color={pendingXp > 0 ? colors.accentText : colors.textSecondary}
        >
          {pendingXp > 0 ? text.pendingXp(pendingXp) : distance}
        </AppText>
      </View>
    </PressableScale>
  );
}

/** The hero, name, title and XP ring. `children` form the card's lower edge. */
export function HeroCard({
  user,
  pendingXp,
  onChangeHero,
  onOpenLevels,
  children,
}) {
  const titleId = getTitleId(user.level);

  return (
    <View style={styles.card}>
      <View style={styles.scene}>
        <Gradient
          colors={gradients.skyToSea}
          direction="vertical"
          style={StyleSheet.absoluteFill}
        />
        <PressableScale
          label={text.profile.changeHero}
          onPress={onChangeHero}
          style={styles.heroButton}
        >
          <Islet width={HERO_WIDTH} style={styles.islet} />
          <HeroFigure maker={user} height={164} />
          <View style={styles.editMark}>
            <Icon name="pencil" size={18} color={colors.primary} />
          </View>
        </PressableScale>
        <View style={styles.details}>
          <AppText role="heading" variant="heading" numberOfLines={3}>
            {user.displayName}
          </AppText>
          <View style={styles.title}>
            <Image source={images.rewards[titleId]} style={styles.titleImage} />
            <AppText variant="bodyBold" style={styles.titleName}>
              {strings.rewards.titles[titleId].name}
            </AppText>
          </View>
          <LevelSummary
            user={user}
            pendingXp={pendingXp}
            onPress={onOpenLevels}
          />
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  scene: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    paddingLeft: spacing.xs,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    overflow: 'hidden',
  },
  heroButton: { width: HERO_WIDTH, height: 192, alignItems: 'center' },
  islet: { position: 'absolute', bottom: 0 },
  editMark: {
    position: 'absolute',
    bottom: spacing.xs,
    left: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  details: { flex: 1, maxWidth: 300, gap: spacing.xs },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  titleImage: { width: 32, height: 32 },
  titleName: { flexShrink: 1 },
  level: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  levelText: { flex: 1 },
});
