import { StyleSheet, View } from 'react-native';
import { useHero } from '../hooks/useHero';
import { colors, radii } from '../theme';
import { CharacterPicture } from './hero/CharacterPicture';

const TINTS = Object.values(colors.tints);

/** The same hero gets the same tint everywhere. */
function getBackgroundColor(character) {
  const outfitValue = parseInt(character.colors.outfit.slice(1), 16);
  return TINTS[outfitValue % TINTS.length];
}

/**
 * A decorative round portrait of `maker`'s hero, `size` points wide.
 *
 * @param {{ maker: { defaultHeroIndex: number, hero?: object | null }, size: number, style?: object }} props
 */
export function HeroAvatar({ maker, size, style }) {
  const character = useHero(maker);
  return (
    <View
      aria-hidden
      testID="hero-avatar"
      style={[
        styles.frame,
        {
          width: size,
          height: size,
          backgroundColor: getBackgroundColor(character),
        },
        style,
      ]}
    >
      <CharacterPicture character={character} crop="portrait" size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.pill, overflow: 'hidden' },
});
