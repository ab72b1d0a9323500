import { Image, StyleSheet, View } from 'react-native';
import { images } from '../../../assets';
import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { Gradient } from '../../../components/Gradient';
import { HeroFigure } from '../../../components/HeroFigure';
import { Islet } from '../../../components/progress/Islet';
import { Skeleton } from '../../../components/Skeleton';
import { getTitleId } from '../../../config/levelRewards';
import { gradients, radii, spacing } from '../../../theme';
import { strings } from '../../../translations';

const HERO_WIDTH = 120;
const CARD_HEIGHT = 180;

function LevelTitle({ level }) {
  const titleId = getTitleId(level);
  return (
    <View style={styles.row}>
      <Image source={images.rewards[titleId]} style={styles.titleImage} />
      <AppText variant="bodyBold" style={styles.titleName}>
        {strings.rewards.titles[titleId].name}
      </AppText>
    </View>
  );
}

/** A maker's hero, name and level. The account that owns the starter designs has no level. */
export function MakerCard({ maker }) {
  const { level } = maker;
  return (
    <View style={styles.card}>
      <Gradient
        colors={gradients.skyToSea}
        direction="vertical"
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.stage}>
        <Islet width={HERO_WIDTH} style={styles.islet} />
        <HeroFigure maker={maker} height={140} />
      </View>
      <View style={styles.details}>
        <AppText role="heading" variant="heading" numberOfLines={3}>
          {maker.displayName}
        </AppText>
        {level ? <LevelTitle level={level} /> : null}
        <View style={[styles.row, styles.chips]}>
          {level ? (
            <Chip tone="xp" label={strings.common.level(level)} />
          ) : null}
          <Chip
            tone="plain"
            icon="image-multiple"
            label={strings.gallery.maker.sharedCount(maker.sharedCount)}
          />
        </View>
      </View>
    </View>
  );
}

export function MakerCardSkeleton() {
  return <Skeleton style={styles.card} />;
}

const styles = StyleSheet.create({
  card: {
    minHeight: CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  stage: { width: HERO_WIDTH, height: 164, alignItems: 'center' },
  islet: { position: 'absolute', bottom: 0 },
  details: { flex: 1, maxWidth: 300, gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  chips: { flexWrap: 'wrap', marginTop: spacing.xs },
  titleImage: { width: 32, height: 32 },
  titleName: { flexShrink: 1 },
});
