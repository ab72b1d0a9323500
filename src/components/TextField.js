import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, fonts, radii, sizes, spacing } from '../theme';
import { strings } from '../translations';
import { AppText } from './AppText';
import { FieldMessage } from './FieldMessage';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useScaledTextProps } from './TextScale';

/** A labelled text input with its hint or error. Other props go to the TextInput. */
export function TextField({
  label,
  icon,
  suffix,
  hint,
  error,
  isInvalid = Boolean(error),
  isPassword = false,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const scaledProps = useScaledTextProps(
    [styles.input, inputProps.multiline && styles.multilineInput, inputStyle],
    inputProps,
  );

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      <AppText variant="bodyBold">{label}</AppText>
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          isInvalid && styles.invalidBox,
        ]}
      >
        {icon && (
          <Icon
            name={icon}
            color={isFocused ? colors.primary : colors.textSecondary}
            style={styles.icon}
          />
        )}
        <TextInput
          aria-label={label}
          aria-invalid={isInvalid}
          placeholderTextColor={colors.textSecondary}
          secureTextEntry={isPassword && !isPasswordVisible}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          {...inputProps}
          {...scaledProps}
        />
        {suffix && (
          <AppText
            variant="bodyBold"
            color={colors.textSecondary}
            style={styles.suffix}
          >
            {suffix}
          </AppText>
        )}
        {isPassword && (
          <IconButton
            isPlain
            icon={isPasswordVisible ? 'eye-off' : 'eye'}
            label={
              isPasswordVisible
                ? strings.common.hidePassword
                : strings.common.showPassword
            }
            color={colors.textSecondary}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        )}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderColor: colors.secondaryEdge,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  focusedBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  icon: { marginLeft: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    fontFamily: fonts.body,
    fontSize: 17,
    color: colors.text,
  },
  multilineInput: {
    height: 92,
    paddingVertical: spacing.sm,
    textAlignVertical: 'top',
  },
  suffix: { marginRight: spacing.md },
});
