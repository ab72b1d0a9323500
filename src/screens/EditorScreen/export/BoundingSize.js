import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { colors, radii, spacing, textStyles } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.exportSheet;

/** In the order of the scene's x, y and z. */
const AXES = [
  { label: text.axes.width, tint: colors.tints.orange },
  { label: text.axes.height, tint: colors.tints.green },
  { label: text.axes.depth, tint: colors.tints.blue },
];

/** Keeps a value within its tile: two decimals matter only beside the 2 mm limit. */
function formatSize(sizeMm) {
  return String(sizeMm < 10 ? sizeMm : Math.round(sizeMm * 10) / 10);
}

/** One tile per axis, tinted like the faces of the view cube. */
export function BoundingSize({ sizeMm }) {
  const values = sizeMm.map(formatSize);
  const hasLongValue = values.some(value => value.length > 3);
  return (
    <View style={styles.row}>
      {AXES.map(({ label, tint }, axis) => (
        <View
          key={label}
          accessible
          aria-label={text.axisSize(label, values[axis])}
          style={[styles.tile, { backgroundColor: tint }]}
        >
          <AppText variant="captionBold" numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </AppText>
          <AppText
            variant={hasLongValue ? 'subheading' : 'heading'}
            style={styles.value}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {values[axis]}
          </AppText>
          <AppText
            variant="caption"
            color={colors.textSecondary}
            style={styles.unit}
          >
            {text.unit}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  value: { lineHeight: textStyles.heading.lineHeight },
  unit: { marginTop: -spacing.xs },
});
