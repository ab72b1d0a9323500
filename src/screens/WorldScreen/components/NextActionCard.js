import { Image, StyleSheet, View } from 'react-native';
import { images } from '../../../assets';
import { AppText } from '../../../components/AppText';
import { DesignThumbnail } from '../../../components/DesignThumbnail';
import { Gradient } from '../../../components/Gradient';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { Skeleton } from '../../../components/Skeleton';
import { useDesigns } from '../../../hooks/useDesigns';
import { useEditorNavigation } from '../../../hooks/useEditorNavigation';
import { colors, radii, shadows, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';

const PICTURE_SIZE = 64;

function ActionCard({ caption, title, icon, onPress, children }) {
  return (
    <PressableScale
      label={`${caption}: ${title}`}
      pressedScale={0.97}
      onPress={onPress}
      style={styles.card}
    >
      {children}
      <View style={styles.text}>
        <AppText variant="captionBold" color={colors.accentText}>
          {caption}
        </AppText>
        <AppText variant="subheading" numberOfLines={2}>
          {title}
        </AppText>
      </View>
      <View style={styles.action}>
        <Gradient direction="diagonal" style={StyleSheet.absoluteFill} />
        <Icon name={icon} size={26} color={colors.textInverse} />
      </View>
    </PressableScale>
  );
}

/** The World's main action: continue the latest design, or start one. */
export function NextActionCard() {
  const { designs, isLoading, error } = useDesigns();
  const { startDesign, openDesign } = useEditorNavigation();
  const [latestDesign] = designs;

  if (isLoading) {
    return (
      <View accessible aria-label={strings.common.loading} style={styles.card}>
        <Skeleton style={styles.picture} />
        <View style={[styles.text, styles.skeletonText]}>
          <Skeleton style={styles.skeletonCaption} />
          <Skeleton style={styles.skeletonTitle} />
        </View>
      </View>
    );
  }

  if (latestDesign) {
    return (
      <ActionCard
        caption={strings.world.continueDesign}
        title={latestDesign.title}
        icon="arrow-right"
        onPress={() => openDesign(latestDesign)}
      >
        <DesignThumbnail design={latestDesign} style={styles.picture} />
      </ActionCard>
    );
  }

  // After a failed download the user may have designs, so the card must not say "first".
  const { caption, title } = error
    ? strings.world.newDesign
    : strings.world.firstDesign;
  return (
    <ActionCard
      caption={caption}
      title={title}
      icon="plus"
      onPress={() => startDesign('blocker')}
    >
      <View style={[styles.picture, styles.illustrationTile]}>
        <Image source={images.moduleBlocker} style={styles.illustration} />
      </View>
    </ActionCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  picture: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    borderRadius: radii.control,
  },
  illustrationTile: {
    padding: spacing.xs,
    backgroundColor: colors.tints.yellow,
  },
  illustration: { width: '100%', height: '100%' },
  text: { flex: 1 },
  action: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  skeletonText: { gap: spacing.sm },
  skeletonCaption: { width: '35%', height: 12 },
  skeletonTitle: { width: '70%', height: 18 },
});
