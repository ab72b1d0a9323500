import { Switch, View } from 'react-native';
import { colors } from '../theme';

/** The picture of a switch, inside a pressable that has the role and the state. */
export function ToggleIndicator({ isChecked, isDisabled }) {
  return (
    <View aria-hidden pointerEvents="none">
      <Switch
        value={isChecked}
        disabled={isDisabled}
        thumbColor={colors.card}
        activeThumbColor={colors.card}
        trackColor={{ false: colors.textSecondary, true: colors.primary }}
      />
    </View>
  );
}
