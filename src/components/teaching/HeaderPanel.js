import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';

/** A row for the `footer` of a ScreenHeader. */
export function HeaderPanel({ children }) {
  return <View style={styles.panel}>{children}</View>;
}

const styles = StyleSheet.create({
  panel: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    // Darker than the header, which keeps a white caption's contrast above 4.5.
    backgroundColor: `${colors.backdrop}2E`,
  },
});
