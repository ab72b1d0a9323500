import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { PressableScale } from '../PressableScale';
import { Skeleton } from '../Skeleton';
import { colors, radii, shadows, sizes, spacing } from '../../theme';
import { strings } from '../../translations';

/** The card of one of the user's own designs or mazes. `children` are its status. */
export function LibraryCard({
  testID,
  title,
  picture,
  onOpen,
  onShowOptions,
  children,
}) {
  return (
    <View testID={testID} style={styles.card}>
      <PressableScale
        label={strings.workshop.openDesign(title)}
        pressedScale={0.97}
        onPress={onOpen}
        onLongPress={onShowOptions}
      >
        <View style={styles.thumbnail}>{picture}</View>
        <AppText variant="bodyBold" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
      </PressableScale>
      <View style={styles.footer}>
        {children}
        <IconButton
          isPlain
          icon="dots-vertical"
          label={strings.workshop.optionsFor(title)}
          color={colors.textSecondary}
          onPress={onShowOptions}
          style={styles.optionsButton}
        />
      </View>
    </View>
  );
}

export function LibraryCardSkeleton() {
  return (
    <View style={styles.card}>
      <Skeleton style={[styles.thumbnail, styles.thumbnailSkeleton]} />
      <Skeleton style={styles.titleSkeleton} />
      <Skeleton style={styles.statusSkeleton} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  thumbnail: {
    overflow: 'hidden',
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  title: {
    marginTop: spacing.sm,
    marginHorizontal: spacing.md,
    marginBottom: -spacing.xs,
  },
  footer: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.sm,
  },
  optionsButton: { marginHorizontal: -spacing.sm },
  thumbnailSkeleton: { aspectRatio: 1, borderRadius: 0 },
  titleSkeleton: { width: '65%', height: 16, margin: spacing.md },
  statusSkeleton: {
    width: '35%',
    height: 22,
    marginLeft: spacing.md,
    marginBottom: spacing.md,
  },
});
