import { Image, StyleSheet, View } from 'react-native';
import { images } from '../assets';
import { colors, radii } from '../theme';

const TINTS = Object.values(colors.tints);

/** A tint that depends only on the id, so a design keeps it on every screen and device. */
function getTint(designId) {
  return TINTS[parseInt(designId.slice(-4), 16) % TINTS.length];
}

/** A design's picture on a tinted tile. A faded block stands for a design with no picture. */
export function DesignThumbnail({ design, style }) {
  const hasThumbnail = Boolean(design.thumbnailUri) && design.boundsMm.y > 0;

  return (
    <View style={[styles.tile, { backgroundColor: getTint(design.id) }, style]}>
      <View style={styles.cornerCircle} />
      {hasThumbnail ? (
        <Image
          testID="design-thumbnail"
          source={{ uri: design.thumbnailUri }}
          resizeMode="contain"
          style={styles.picture}
        />
      ) : (
        <Image
          source={images.moduleBlocker}
          resizeMode="contain"
          style={styles.fallbackPicture}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  cornerCircle: {
    position: 'absolute',
    top: '-22%',
    right: '-18%',
    width: '62%',
    aspectRatio: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    opacity: 0.5,
  },
  picture: { width: '100%', height: '100%' },
  fallbackPicture: { width: '50%', height: '50%', opacity: 0.3 },
});
