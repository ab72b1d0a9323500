import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../../components/Skeleton';
import { colors, radii, shadows, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { ROW_IMAGE_WIDTH, useListLayout } from '../listLayout';

const ROW_COUNT = 7;

export function ChallengeListSkeleton() {
  const { todayImageHeight } = useListLayout();
  return (
    <View
      role="progressbar"
      aria-label={strings.common.loading}
      style={styles.list}
    >
      <View style={styles.card}>
        <Skeleton style={[styles.image, { height: todayImageHeight }]} />
        <View style={styles.todayText}>
          <Skeleton style={styles.title} />
          <Skeleton style={styles.line} />
          <Skeleton style={[styles.line, styles.shortLine]} />
          <Skeleton style={styles.button} />
        </View>
      </View>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={[styles.card, styles.row]}>
          <Skeleton style={[styles.image, styles.rowImage]} />
          <View style={styles.rowText}>
            <Skeleton style={styles.title} />
            <Skeleton style={[styles.line, styles.shortLine]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: spacing.md, padding: spacing.lg, overflow: 'hidden' },
  card: {
    borderRadius: radii.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
    ...shadows.card,
  },
  image: { borderRadius: 0 },
  todayText: { gap: spacing.md, padding: spacing.lg },
  title: { width: '70%', height: 20 },
  line: { height: 14 },
  shortLine: { width: '50%' },
  button: {
    height: sizes.buttonHeight,
    marginTop: spacing.xl,
    borderRadius: radii.pill,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  rowImage: { width: ROW_IMAGE_WIDTH, height: ROW_IMAGE_WIDTH },
  rowText: { flex: 1, gap: spacing.md, padding: spacing.md },
});
