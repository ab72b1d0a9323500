import { Image, StyleSheet, View } from 'react-native';
import { images } from '../assets';
import { colors, radii } from '../theme';

const TINTS = Object.values(colors.tints);

/** A tint that depends only on the id, so a design keeps it on every screen and device. */
function getTint(designId) {
  return TINTS[parseInt(designId.slice(-4), 16) % TINTS.length];
}

/** The tinted tile behind a design's picture. */
export function DesignTile({ designId, style, children }) {
  return (
    <View style={[styles.tile, { backgroundColor: getTint(designId) }, style]}>
      <View style={styles.cornerCircle} />
      {children}
    </View>
  );
}

/** A faded block, which stands for a design with no picture. */
export function FallbackPicture() {
  return (
    <Image
      source={images.moduleBlocker}
      resizeMode="contain"
      style={styles.fallbackPicture}
    />
  );
}

/** The picture of a design on this device, on its tile. */
export function DesignThumbnail({ design, style }) {
  const hasThumbnail = Boolean(design.thumbnailUri) && design.boundsMm.y > 0;

  return (
    <DesignTile designId={design.id} style={style}>
      {hasThumbnail ? (
        <Image
          testID="design-thumbnail"
          source={{ uri: design.thumbnailUri }}
          resizeMode="contain"
          style={styles.picture}
        />
      ) : (
        <FallbackPicture />
      )}
    </DesignTile>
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
