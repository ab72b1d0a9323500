import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes } from '../theme';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

/** A round icon-only button. `isPlain` leaves out its white disc. */
export function IconButton({
  icon,
  label,
  color = colors.text,
  isPlain = false,
  isDisabled = false,
  style,
  ...pressableProps
}) {
  return (
    <PressableScale
      label={label}
      pressedScale={0.88}
      disabled={isDisabled}
      style={[styles.button, !isPlain && styles.disc, style]}
      {...pressableProps}
    >
      <Icon
        name={icon}
        size={24}
        color={color}
        style={isDisabled && styles.disabledIcon}
      />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  disc: { backgroundColor: colors.card, ...shadows.card },
  disabledIcon: { opacity: 0.3 },
});
