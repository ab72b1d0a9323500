import { Image, StyleSheet, View } from 'react-native';
import { images } from '../../../assets';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { ProgressBar } from '../../../components/ProgressBar';
import { Skeleton } from '../../../components/Skeleton';
import { colors, radii, shadows, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.progress.profile.badges;
const PICTURE_SIZE = 80;

export function BadgeTile({ badge, onPress }) {
  const { id, progress, target, awardedAt } = badge;
  const { name } = strings.rewards.badges[id];
  const status = awardedAt ? text.earned : text.count(progress, target);

  return (
    <PressableScale
      label={text.describe(name, status)}
      onPress={onPress}
      style={[styles.tile, awardedAt && styles.earnedTile]}
    >
      <Image
        source={images.badges[id]}
        resizeMode="contain"
        style={[styles.picture, !awardedAt && styles.unearnedPicture]}
      />
      <View style={styles.name}>
        <AppText variant="captionBold" align="center">
          {name}
        </AppText>
      </View>
      {awardedAt ? (
        <View style={styles.earned}>
          <Icon name="check-circle" size={15} color={colors.success} />
          <AppText variant="captionBold" color={colors.success}>
            {status}
          </AppText>
        </View>
      ) : (
        <>
          <ProgressBar
            progress={progress / target}
            label={status}
            color={colors.primary}
            style={styles.bar}
          />
          <AppText variant="caption" color={colors.textSecondary}>
            {status}
          </AppText>
        </>
      )}
    </PressableScale>
  );
}

export function BadgeTileSkeleton() {
  return <Skeleton style={styles.skeleton} />;
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.inset,
  },
  earnedTile: { backgroundColor: colors.card, ...shadows.card },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE },
  unearnedPicture: { opacity: 0.4 },
  name: { flexGrow: 1, justifyContent: 'center' },
  earned: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  bar: { width: '76%', height: 6, backgroundColor: colors.secondaryEdge },
  skeleton: { height: 144, borderRadius: radii.card },
});
