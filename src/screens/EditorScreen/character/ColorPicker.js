import { ScrollView, StyleSheet } from 'react-native';
import { COLOR_CHOICES } from '../../../modeling/character/catalog';
import { spacing } from '../../../theme';
import { strings } from '../../../translations';
import { ColorSwatch } from '../components/ColorSwatch';

const text = strings.character;

export function ColorPicker({ colorKind, selectedColor, onSelect }) {
  const choices = COLOR_CHOICES[colorKind];
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={text.colorGroups[colorKind]}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.swatches}
    >
      {choices.map(({ id, hex }, index) => (
        <ColorSwatch
          key={id}
          color={hex}
          name={
            colorKind === 'skin'
              ? text.skinTone(index + 1, choices.length)
              : text.colors[id]
          }
          isSelected={hex === selectedColor.toUpperCase()}
          onPress={() => onSelect(hex)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  swatches: { paddingHorizontal: spacing.sm },
});
