import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { AppText } from './AppText';

const MAX_SHOWN_COUNT = 99;

/** Renders nothing unless `count` is positive. Its parent's label must include the count. */
export function CountBadge({ count, color = colors.danger, style }) {
  return count > 0 ? (
    <View style={[styles.badge, { backgroundColor: color }, style]}>
      <AppText
        variant="captionBold"
        color={colors.textInverse}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.pill,
  },
});
