import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../theme';
import { AppText } from '../AppText';

/** A card of rows, under an optional heading. */
export function SettingsGroup({ title, children }) {
  return (
    <View style={styles.group}>
      {title && (
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
      )}
      <View style={styles.card}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  title: { marginTop: spacing.sm },
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
});
