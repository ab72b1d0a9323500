import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, sizes, spacing } from '../../theme';

const FLOATING_WIDTH = 576;

/** Holds a module's toolbar: attached to the bottom edge on a phone, floating on a tablet. */
export function ToolbarPanel({ children }) {
  const bottomInset = useSafeAreaInsets().bottom;
  const isFloating = useWindowDimensions().width >= sizes.tabletMinWidth;

  return (
    <View
      style={[
        styles.panel,
        isFloating
          ? [styles.floating, { marginBottom: bottomInset + spacing.md }]
          : { paddingBottom: Math.max(bottomInset, spacing.md) },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  floating: {
    width: FLOATING_WIDTH,
    alignSelf: 'center',
    paddingBottom: spacing.md,
    borderRadius: radii.sheet,
  },
});
