import { Image, StyleSheet, View } from 'react-native';
import { images } from '../../assets';
import { ART_TINTS } from '../../config/competitions';
import { colors, radii } from '../../theme';

/** A theme's picture on its tint. An `artId` that this version lacks shows the trophy. */
export function ThemeArt({ artId, style, children }) {
  const backgroundColor = colors.tints[ART_TINTS[artId] ?? 'yellow'];
  return (
    <View style={[styles.tile, { backgroundColor }, style]}>
      <View style={styles.cornerCircle} />
      <Image
        source={images.competitionThemes[artId] ?? images.trophy}
        resizeMode="contain"
        style={styles.picture}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  cornerCircle: {
    position: 'absolute',
    top: '-25%',
    right: '-10%',
    height: '75%',
    aspectRatio: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    opacity: 0.5,
  },
  picture: { width: '94%', height: '92%' },
});
