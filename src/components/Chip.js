import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TONES = {
  plain: { fill: colors.card, content: colors.text },
  neutral: { fill: colors.inset, content: colors.textSecondary },
  info: { fill: colors.tints.blue, content: colors.primaryEdge },
  success: { fill: colors.tints.green, content: colors.success },
  warning: { fill: colors.tints.orange, content: colors.warningText },
  xp: { fill: colors.xp, content: colors.text },
};

/** A small, non-interactive status label. */
export function Chip({ label, icon, tone = 'neutral', style }) {
  const { fill, content } = TONES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: fill }, style]}>
      {icon && <Icon name={icon} size={15} color={content} />}
      <AppText
        variant="captionBold"
        color={content}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
