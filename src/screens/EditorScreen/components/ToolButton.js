import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { getToolMinLevel } from '../../../config/toolUnlocks';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { colors, radii, sizes } from '../../../theme';
import { strings } from '../../../translations';
import { useUnlockHint } from '../hooks/useUnlockHint';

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
 * `isActive` it is a plain action.
 * Below the tool's unlock level it shows a padlock and gives `onHint` that level, the XP
 * still needed and a way to the challenges.
 */
export function ToolButton({
  toolId,
  icon,
  label,
  isActive,
  isToggle = false,
  onPress,
  onHint,
}) {
  const minLevel = getToolMinLevel(toolId);
  const level = useCurrentUser()?.level ?? 1;
  const getUnlockHint = useUnlockHint();
  const isLocked = level < minLevel;

  if (isLocked) {
    return (
      <PressableScale
        label={strings.editor.lockedTool(label, minLevel)}
        onPress={() => onHint(getUnlockHint(minLevel))}
        style={[styles.button, styles.locked]}
      >
        <ToolFace
          icon="lock"
          label={strings.common.level(minLevel)}
          color={colors.textSecondary}
        />
      </PressableScale>
    );
  }
  return (
    <PressableScale
      role={getRole(isActive, isToggle)}
      aria-checked={isActive}
      label={label}
      onPress={onPress}
      style={[
        styles.button,
        isActive && (isToggle ? styles.activeToggle : styles.active),
      ]}
    >
      <ToolFace
        icon={icon}
        label={label}
        color={isActive ? colors.textInverse : colors.text}
      />
    </PressableScale>
  );
}

function ToolFace({ icon, label, color }) {
  return (
    <>
      <Icon name={icon} size={24} color={color} />
      <AppText
        variant="captionBold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </>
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
