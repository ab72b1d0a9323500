import { StyleSheet, TextInput, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import {
  colors,
  fonts,
  MAX_FONT_SIZE_MULTIPLIER,
  radii,
  sizes,
  spacing,
} from '../../../theme';
import { strings } from '../../../translations';

const text = strings.gallery;
const MAX_SEARCH_LENGTH = 40;

export function SearchField({ value, onChangeText }) {
  return (
    <View style={styles.field}>
      <Icon name="magnify" color={colors.textSecondary} style={styles.icon} />
      <TextInput
        aria-label={text.search}
        placeholder={text.search}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
        style={styles.input}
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
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  icon: { position: 'absolute', left: spacing.lg },
  input: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: sizes.touchTarget,
    borderRadius: radii.pill,
    fontFamily: fonts.body,
    fontSize: 16,
    color: colors.text,
  },
  clearButton: { position: 'absolute', right: 0 },
});
