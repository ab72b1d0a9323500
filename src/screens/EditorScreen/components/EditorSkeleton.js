import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToolbarPanel } from '../../../components/editor/ToolbarPanel';
import { TOOL_BUTTON_HEIGHT } from '../../../components/editor/ToolTile';
import { IconButton } from '../../../components/IconButton';
import { Skeleton } from '../../../components/Skeleton';
import { colors, radii, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';

const COLUMN_INDICES = [0, 1, 2, 3, 4, 5];

export function EditorSkeleton() {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.row}>
        <IconButton
          icon="arrow-left"
          label={strings.common.back}
          onPress={navigation.goBack}
        />
        <Skeleton style={styles.title} />
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={strings.common.loading}
        style={styles.workArea}
      >
        <Skeleton style={styles.plate} />
      </View>
      <ToolbarPanel>
        {[sizes.touchTarget, TOOL_BUTTON_HEIGHT].map(height => (
          <View key={height} style={styles.row}>
            {COLUMN_INDICES.map(index => (
              <Skeleton key={index} style={[styles.tile, { height }]} />
            ))}
          </View>
        ))}
      </ToolbarPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  title: { width: 120, height: spacing.xl, backgroundColor: colors.card },
  workArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  plate: {
    width: 230,
    height: 230,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    transform: [{ scaleY: 0.55 }, { rotate: '45deg' }],
  },
  tile: { flex: 1 },
});
