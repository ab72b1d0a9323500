import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { colors, radii, shadows, spacing } from '../../theme';

export function SectionCard({ title, children }) {
  return (
    <View style={styles.card}>
      {title && (
        <AppText role="heading" variant="subheading">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
});
