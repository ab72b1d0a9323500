import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { colors, radii, shadows, spacing } from '../../../theme';

/** A short message near the toolbar, where the user is looking. Touches pass through it. */
export function HintBubble({ icon, message }) {
  return (
    <View pointerEvents="none" style={styles.bubble}>
      <Icon name={icon} size={20} color={colors.xp} />
      <AppText
        variant="bodyBold"
        color={colors.textInverse}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    ...shadows.floating,
  },
  message: { flexShrink: 1 },
});
