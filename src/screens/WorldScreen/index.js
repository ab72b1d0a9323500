import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from '../../components/Gradient';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { gradients, sizes, spacing } from '../../theme';
import { Island } from './components/Island';
import { NextActionCard } from './components/NextActionCard';
import { SyncChips } from './components/SyncChips';
import { TopBar } from './components/TopBar';

/** Returns a view's last non-empty layout and its `onLayout`. A hidden tab can measure 0 × 0. */
function useMeasuredLayout() {
  const [layout, setLayout] = useState(null);
  function handleLayout({ nativeEvent }) {
    const { x, y, width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) {
      setLayout({ x, y, width, height });
    }
  }
  return [layout, handleLayout];
}

export function WorldScreen() {
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();
  const [viewport, handleViewportLayout] = useMeasuredLayout();
  const [islandFrame, handleIslandFrameLayout] = useMeasuredLayout();

  if (!user) {
    return null;
  }

  return (
    <View
      testID="world-viewport"
      onLayout={handleViewportLayout}
      style={styles.screen}
    >
      <Gradient
        colors={gradients.skyToSea}
        direction="vertical"
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.panel, { marginTop: insets.top + spacing.sm }]}>
        <TopBar user={user} />
        <View>
          <SyncChips />
        </View>
      </View>
      <View
        testID="island-frame"
        onLayout={handleIslandFrameLayout}
        style={styles.islandFrame}
      />
      {viewport && islandFrame && (
        <Island user={user} viewport={viewport} frame={islandFrame} />
      )}
      <View style={[styles.panel, styles.footer]}>
        <NextActionCard />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  panel: {
    zIndex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.panelMaxWidth,
    paddingHorizontal: spacing.lg,
  },
  islandFrame: { flex: 1, marginTop: spacing.sm, marginBottom: spacing.xs },
  // Clears the tab bar's raised centre button.
  footer: { marginBottom: spacing.xxl },
});
