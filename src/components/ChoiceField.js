import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { FieldMessage } from './FieldMessage';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';
import { colors, radii, sizes, spacing } from '../theme';

/** A radio group for the react-hook-form field `name`. */
export function ChoiceField({ control, name, label, options }) {
  const { field, fieldState } = useController({ control, name });

  return (
    <View style={styles.field}>
      <AppText variant="bodyBold">{label}</AppText>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map(option => {
          const isSelected = option.value === field.value;
          const color = isSelected ? colors.primaryEdge : colors.textSecondary;
          return (
            <PressableScale
              key={option.label}
              role="radio"
              label={option.label}
              aria-checked={isSelected}
              onPress={() => field.onChange(option.value)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <Icon
                name={isSelected ? 'check-circle' : option.icon}
                color={color}
              />
              <AppText
                variant="bodyBold"
                color={color}
                style={styles.optionLabel}
              >
                {option.label}
              </AppText>
            </PressableScale>
          );
        })}
      </View>
      <FieldMessage error={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  options: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 2,
    borderColor: colors.secondaryEdge,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  selectedOption: {
    borderColor: colors.primary,
    backgroundColor: colors.tints.blue,
  },
  optionLabel: { flexShrink: 1 },
});
