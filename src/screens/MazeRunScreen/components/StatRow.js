import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { colors, radii, spacing } from '../../../theme';

const TONES = [
  { tint: colors.tints.yellow, color: colors.accentText },
  { tint: colors.tints.violet, color: colors.modules.shaper },
  { tint: colors.tints.green, color: colors.success },
];

/** @param {{ stats: { icon: string, label: string, value: string }[] }} props Up to three. */
export function StatRow({ stats }) {
  return (
    <View style={styles.row}>
      {stats.map(({ icon, label, value }, index) => (
        <View
          key={icon}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.tile, { backgroundColor: TONES[index].tint }]}
        >
          <View style={styles.value}>
            <Icon name={icon} size={18} color={TONES[index].color} />
            <AppText variant="subheading">{value}</AppText>
          </View>
          <AppText
            variant="caption"
            color={colors.textSecondary}
            align="center"
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  value: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
