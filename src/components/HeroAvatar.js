import { Image, StyleSheet, View } from 'react-native';
import { images } from '../assets';
import { colors, radii } from '../theme';
import { resolveHeroIndex } from './viewport/hero/defaultHeroes';

const { blue, green, orange, violet, yellow } = colors.tints;

/** Indexed by hero; each contrasts with that hero's hair. */
const BACKGROUND_COLORS = [yellow, green, orange, blue, violet, blue];

/** A decorative round portrait of a default hero, `size` points wide. */
export function HeroAvatar({ maker, size, style }) {
  const index = resolveHeroIndex(maker.defaultHeroIndex);
  const dimensions = { width: size, height: size };
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        dimensions,
        { backgroundColor: BACKGROUND_COLORS[index] },
        style,
      ]}
    >
      <Image source={images.heroPortraits[index]} style={dimensions} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.pill, overflow: 'hidden' },
});
