import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { Sheet } from '../../../components/Sheet';
import { colors, radii, spacing } from '../../../theme';

/**
 * A square that shows `value`, and opens a sheet of the other choices.
 *
 * @param {Map<string, string>} props.labelsByValue
 */
export function TilePicker({
  label,
  labelsByValue,
  value,
  size,
  renderValue,
  onChange,
}) {
  const [isVisible, setIsVisible] = useState(false);

  function selectValue(newValue) {
    onChange(newValue);
    setIsVisible(false);
  }

  return (
    <>
      <PressableScale
        label={label}
        onPress={() => setIsVisible(true)}
        style={[styles.tile, { width: size, height: size }]}
      >
        {renderValue(value)}
        <View style={styles.badge}>
          <Icon name="pencil" size={14} color={colors.textInverse} />
        </View>
      </PressableScale>
      <Sheet
        isVisible={isVisible}
        title={label}
        onClose={() => setIsVisible(false)}
      >
        <View role="radiogroup" aria-label={label} style={styles.grid}>
          {[...labelsByValue].map(([choice, choiceLabel]) => (
            <PressableScale
              key={choice}
              role="radio"
              label={choiceLabel}
              aria-checked={choice === value}
              onPress={() => selectValue(choice)}
              style={[
                styles.tile,
                { width: size, height: size },
                choice === value && styles.selectedTile,
              ]}
            >
              {renderValue(choice)}
            </PressableScale>
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.tints.blue,
  },
  selectedTile: { borderWidth: 3, borderColor: colors.primary },
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
