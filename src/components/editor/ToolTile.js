import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { PressableScale } from '../PressableScale';

export const TOOL_BUTTON_HEIGHT = 58;
/** Six labels share the width of the narrowest phone. */
const MAX_LABEL_SCALE = 1.1;

function getRole(isActive, isToggle) {
  if (isActive === undefined) {
    return 'button';
  }
  return isToggle ? 'switch' : 'radio';
}

/**
 * A toolbar button that is a choice among tools or, with `isToggle`, a switch. Without
 * `isActive` it is a plain action. `caption` is shown in place of the accessible `label`.
 */
export function ToolTile({
  icon,
  label,
  caption = label,
  isActive,
  isToggle = false,
  isLocked = false,
  onPress,
}) {
  const inactiveColor = isLocked ? colors.textSecondary : colors.text;
  const color = isActive ? colors.textInverse : inactiveColor;
  return (
    <PressableScale
      role={getRole(isActive, isToggle)}
      aria-checked={isActive}
      label={label}
      onPress={onPress}
      style={[
        styles.button,
        isLocked && styles.locked,
        isActive && (isToggle ? styles.activeToggle : styles.active),
      ]}
    >
      <Icon name={icon} size={24} color={color} />
      <AppText
        variant="captionBold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={styles.label}
      >
        {caption}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minWidth: sizes.touchTarget,
    height: TOOL_BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
  active: { backgroundColor: colors.primary },
  activeToggle: { backgroundColor: colors.mirrorPlane },
  locked: {
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  label: { fontSize: 12 },
});
