import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { colors, fonts, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.teaching;
const TILE_COLORS = Object.values(colors.tints);
const TILE_GAP = spacing.sm;
const TILE_ASPECT_RATIO = 0.86;

/** The code in two halves: side by side in a landscape window, and stacked in a portrait one. */
export function CodeTiles({ code, isDimmed }) {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const halfLength = Math.ceil(code.length / 2);
  const tilesPerRow = isLandscape ? code.length : halfLength;
  const tileWidth = Math.min(
    (width - 2 * spacing.xxl) / tilesPerRow - TILE_GAP,
    height * (isLandscape ? 0.36 : 0.19) * TILE_ASPECT_RATIO,
  );
  const tileStyle = {
    width: tileWidth,
    borderRadius: tileWidth * 0.2,
    borderBottomWidth: tileWidth * 0.06,
  };
  const letterStyle = { fontSize: tileWidth * 0.8, lineHeight: tileWidth };

  const tiles = [...code].map((character, index) => (
    <View
      key={index}
      style={[
        styles.tile,
        tileStyle,
        { backgroundColor: TILE_COLORS[index % TILE_COLORS.length] },
      ]}
    >
      <AppText allowFontScaling={false} style={[styles.letter, letterStyle]}>
        {character}
      </AppText>
    </View>
  ));

  return (
    <View
      accessible
      role="img"
      aria-label={text.spellCode(text.joinCode, code)}
      style={[
        isLandscape ? styles.sideBySide : styles.stacked,
        isDimmed && styles.dimmed,
      ]}
    >
      <View style={styles.half}>{tiles.slice(0, halfLength)}</View>
      <View style={styles.half}>{tiles.slice(halfLength)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', gap: spacing.xl },
  stacked: { gap: TILE_GAP },
  dimmed: { opacity: 0.45 },
  half: { flexDirection: 'row', gap: TILE_GAP },
  tile: {
    aspectRatio: TILE_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomColor: colors.secondaryEdge,
  },
  letter: { fontFamily: fonts.heading },
});
