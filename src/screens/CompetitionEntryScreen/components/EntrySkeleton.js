import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Skeleton } from '../../../components/Skeleton';
import { radii, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';

export function EntrySkeleton() {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xl;
  return (
    <View
      role="progressbar"
      aria-label={strings.common.loading}
      style={[styles.screen, { paddingBottom }]}
    >
      <Skeleton style={styles.viewer} />
      <View style={styles.maker}>
        <Skeleton style={styles.avatar} />
        <View style={styles.details}>
          <Skeleton style={styles.name} />
          <Skeleton style={styles.caption} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: spacing.xl, padding: spacing.lg },
  viewer: { flex: 1, borderRadius: radii.card },
  maker: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
  },
  details: { flex: 1, gap: spacing.sm },
  name: { width: '45%', height: 16 },
  caption: { width: '65%', height: 12 },
});
