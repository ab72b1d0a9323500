import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { strings } from '../../translations';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PressableScale } from '../PressableScale';

const text = strings.sharedDesign.report;
const { blue, green, orange, violet, yellow } = colors.tints;

const REASONS = [
  ['unkind', 'emoticon-sad-outline', blue, colors.primary],
  ['rude', 'emoticon-angry-outline', orange, colors.danger],
  ['personal_info', 'card-account-details-outline', green, colors.success],
  ['scary', 'ghost-outline', violet, colors.modules.shaper],
  ['copied', 'content-copy', yellow, colors.warningText],
  ['other', 'help-circle-outline', colors.inset, colors.textSecondary],
];

/** The reasons for a report, as a radio group of tiles. */
export function ReasonPicker({ value, onChange }) {
  return (
    <View role="radiogroup" aria-label={text.title} style={styles.grid}>
      {REASONS.map(([reason, icon, tint, color]) => (
        <PressableScale
          key={reason}
          role="radio"
          label={text.reasons[reason]}
          aria-checked={reason === value}
          onPress={() => onChange(reason)}
          style={[
            styles.tile,
            { backgroundColor: tint },
            reason === value && styles.selectedTile,
          ]}
        >
          <Icon name={icon} size={32} color={color} />
          <AppText variant="bodyBold" align="center">
            {text.reasons[reason]}
          </AppText>
          {reason === value && (
            <Icon
              name="check-circle"
              color={colors.primary}
              style={styles.checkMark}
            />
          )}
        </PressableScale>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: 'transparent',
    borderRadius: radii.card,
  },
  selectedTile: { borderColor: colors.primary },
  checkMark: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
