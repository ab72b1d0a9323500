import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { PressableScale } from '../../../components/PressableScale';
import { colors, radii, sizes } from '../../../theme';

export const SWATCH_SIZE = sizes.touchTarget;

/** A colour drawn as a small block. The selected one has a ring. */
export function ColorSwatch({
  color,
  name,
  isSelected,
  isNameVisible,
  onPress,
  style,
}) {
  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      label={name}
      pressedScale={0.88}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={[styles.block, { backgroundColor: color }]} />
      </View>
      {isNameVisible && (
        <AppText
          variant={isSelected ? 'captionBold' : 'caption'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
        >
          {name}
        </AppText>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
  ring: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    padding: 2,
    borderWidth: 3,
    borderColor: 'transparent',
    borderRadius: radii.control + 2,
  },
  selectedRing: { borderColor: colors.primary },
  block: {
    flex: 1,
    borderRadius: radii.control - 3,
    borderWidth: 1,
    borderBottomWidth: 4,
    borderColor: `${colors.text}22`,
  },
});
