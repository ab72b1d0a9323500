import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/IconButton';
import { Skeleton } from '../../../components/Skeleton';
import { radii, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { useBannerHeight } from '../../../components/challengeBrief/IllustrationBanner';

export function ChallengeSkeleton() {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const bannerHeight = useBannerHeight();

  return (
    <View style={[styles.screen, { paddingTop: insets.top + spacing.sm }]}>
      <IconButton
        icon="arrow-left"
        label={strings.common.back}
        onPress={navigation.goBack}
      />
      <View
        role="progressbar"
        aria-label={strings.common.loading}
        style={styles.content}
      >
        <Skeleton style={[styles.card, { height: bannerHeight }]} />
        <Skeleton style={styles.title} />
        <Skeleton style={styles.line} />
        <Skeleton style={styles.line} />
        <Skeleton style={styles.card} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  content: {
    width: '100%',
    maxWidth: sizes.tabletMinWidth,
    alignSelf: 'center',
    gap: spacing.md,
  },
  title: { width: '70%', height: 24 },
  line: { height: 14 },
  card: { height: 160, borderRadius: radii.card },
});
