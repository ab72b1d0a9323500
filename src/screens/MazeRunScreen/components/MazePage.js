import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, sizes, spacing } from '../../../theme';

/** A scrolling column under a full-width `header`, with the buttons of `footer` fixed below it. */
export function MazePage({ header, footer, children }) {
  const insets = useSafeAreaInsets();
  return (
    <>
      <ScrollView>
        {header}
        <View style={[styles.column, styles.content]}>{children}</View>
      </ScrollView>
      {footer && (
        <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
          <View style={[styles.column, styles.buttons]}>{footer}</View>
        </View>
      )}
    </>
  );
}

export const pageStyles = StyleSheet.create({
  header: {
    alignItems: 'center',
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  mainButton: { flex: 1 },
});

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.tabletMinWidth,
    alignSelf: 'center',
  },
  content: { gap: spacing.md, padding: spacing.lg },
  footer: { backgroundColor: colors.card, ...shadows.floating },
  buttons: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
