import { Image, StyleSheet, View } from 'react-native';
import { images } from '../../../assets';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { RemoteImage } from '../../../components/RemoteImage';
import { Skeleton } from '../../../components/Skeleton';
import { colors, radii, shadows, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.progress.profile.challenges;
const TINTS = Object.values(colors.tints);
const CARD_WIDTH = 136;
const PICTURE_SIZE = 100;

export function SubmissionCard({ submission, index, onPress }) {
  const { title, illustrationPath, hasStar } = submission;
  return (
    <PressableScale
      label={text.describe(title, hasStar ? text.starred : text.done)}
      onPress={onPress}
      style={styles.card}
    >
      <View
        style={[styles.tile, { backgroundColor: TINTS[index % TINTS.length] }]}
      >
        <RemoteImage
          path={illustrationPath}
          style={styles.picture}
          fallback={
            <Image
              source={images.moduleBlocker}
              style={styles.fallbackPicture}
            />
          }
        />
        <View style={styles.mark}>
          {hasStar ? (
            <Image source={images.star} style={styles.star} />
          ) : (
            <Icon name="check-circle" size={26} color={colors.success} />
          )}
        </View>
      </View>
      <AppText variant="captionBold" numberOfLines={3} style={styles.title}>
        {title}
      </AppText>
    </PressableScale>
  );
}

export function SubmissionCardSkeleton() {
  return <Skeleton style={styles.skeleton} />;
}

const styles = StyleSheet.create({
  card: {
    width: CARD_WIDTH,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  tile: {
    alignItems: 'center',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE },
  fallbackPicture: { width: '60%', height: '60%', margin: '20%', opacity: 0.3 },
  mark: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  star: { width: 34, height: 34 },
  title: { marginHorizontal: spacing.md, marginVertical: spacing.sm },
  skeleton: { width: CARD_WIDTH, height: 152, borderRadius: radii.card },
});
