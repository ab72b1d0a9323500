import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

/** A filter that is on or off. Give it the `role` of a radio button or a checkbox. */
export function FilterPill({
  title,
  icon,
  trailingIcon,
  isSelected,
  ...pressableProps
}) {
  const color = isSelected ? colors.textInverse : colors.text;
  return (
    <PressableScale
      label={title}
      aria-checked={isSelected}
      style={styles.target}
      {...pressableProps}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="bodyBold" color={color}>
          {title}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    minWidth: 52,
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  selectedPill: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
});
