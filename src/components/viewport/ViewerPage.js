import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../theme';
import { ScreenHeader } from '../ScreenHeader';
import { DesignViewer } from './DesignViewer';

/** A whole screen that shows one scene in 3D. `children` describe it in a panel below. */
export function ViewerPage({ title, design, onBack, children }) {
  const insets = useSafeAreaInsets();

  return (
    <View style={styles.screen}>
      <ScreenHeader title={title} onBack={onBack} />
      <View style={styles.viewer}>
        <DesignViewer
          scenePath={design.scenePath}
          thumbnailPath={design.thumbnailPath}
        />
      </View>
      <View style={styles.panel}>
        <ScrollView
          bounces={false}
          contentContainerStyle={[
            styles.text,
            { paddingBottom: insets.bottom + spacing.xl },
          ]}
        >
          {children}
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.tints.violet },
  viewer: { flex: 1 },
  panel: {
    maxHeight: '35%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  text: { gap: spacing.xs, padding: spacing.xl },
});
