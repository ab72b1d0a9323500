import { StyleSheet, TextInput, View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useScaledTextProps } from './TextScale';
import { colors, fonts, radii, sizes, spacing } from '../theme';
import { strings } from '../translations';

const text = strings.gallery;
const MAX_SEARCH_LENGTH = 40;

export function SearchField({
  label,
  maxLength = MAX_SEARCH_LENGTH,
  value,
  onChangeText,
  style,
}) {
  const scaledProps = useScaledTextProps([
    styles.input,
    value.length > 0 && styles.filledInput,
  ]);
  return (
    <View style={[styles.field, style]}>
      <Icon name="magnify" color={colors.textSecondary} style={styles.icon} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChangeText}
        maxLength={maxLength}
        autoCapitalize="none"
        autoComplete="off"
        enterKeyHint="search"
        {...scaledProps}
      />
      {value.length > 0 && (
        <IconButton
          isPlain
          icon="close-circle"
          label={text.clearSearch}
          color={colors.textSecondary}
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  icon: { position: 'absolute', left: spacing.md },
  input: {
    minHeight: sizes.touchTarget,
    paddingLeft: 42,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
    fontFamily: fonts.body,
    fontSize: 16,
    color: colors.text,
  },
  filledInput: { paddingRight: sizes.touchTarget },
  clearButton: { position: 'absolute', right: 0 },
});
