import { StyleSheet, View } from 'react-native';
import { useHero } from '../hooks/useHero';
import { colors, radii } from '../theme';
import { CharacterPicture } from './hero/CharacterPicture';

const ASPECT_RATIO = 0.73;

/** A decorative full-length picture of `maker`'s hero, waving, `height` points tall. */
export function HeroFigure({ maker, height, style }) {
  const character = useHero(maker);
  return (
    <View
      pointerEvents="none"
      style={[styles.figure, { width: height * ASPECT_RATIO, height }, style]}
    >
      <View
        style={[styles.shadow, { width: height / 2, height: height / 2 }]}
      />
      <CharacterPicture character={character} crop="figure" size={height} />
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'center' },
  shadow: {
    position: 'absolute',
    top: '68.5%',
    borderRadius: radii.pill,
    backgroundColor: `${colors.text}1A`,
    transform: [{ scaleY: 0.2 }],
  },
});
