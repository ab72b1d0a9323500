import { StyleSheet } from 'react-native';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { colors, radii, shadows, spacing } from '../theme';

const BUTTON_SIZE = 52;

/** A round button with a badge that shows a positive `count`. `label` must include the count. */
export function CountButton({ icon, label, count, badgeColor, onPress }) {
  return (
    <PressableScale
      label={label}
      pressedScale={0.88}
      onPress={onPress}
      style={styles.button}
    >
      <Icon name={icon} size={26} />
      <CountBadge count={count} color={badgeColor} style={styles.badge} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
  },
});
