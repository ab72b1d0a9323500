import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { Sheet } from './Sheet';
import { colors, radii, spacing } from '../theme';

const TONES = {
  info: { tint: colors.tints.blue, color: colors.primary },
  safety: { tint: colors.tints.violet, color: colors.modules.shaper },
  feature: { tint: colors.tints.yellow, color: colors.accentText },
  danger: { tint: colors.tints.orange, color: colors.danger },
};

/** @param {{ label: string, icon: string, tone: string, onPress: () => void }[]} props.options */
export function OptionsSheet({ options, children, ...sheetProps }) {
  return (
    <Sheet {...sheetProps}>
      {children}
      {options.map(({ label, icon, tone, onPress }) => (
        <PressableScale
          key={icon}
          label={label}
          pressedScale={0.97}
          onPress={onPress}
          style={[styles.row, { backgroundColor: TONES[tone].tint }]}
        >
          <View style={styles.iconDisc}>
            <Icon name={icon} size={24} color={TONES[tone].color} />
          </View>
          <AppText variant="subheading" style={styles.label}>
            {label}
          </AppText>
        </PressableScale>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
  },
  iconDisc: {
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  label: { flex: 1 },
});
