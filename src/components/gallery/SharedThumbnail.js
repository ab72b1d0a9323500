import { StyleSheet } from 'react-native';
import { DesignTile, FallbackPicture } from '../DesignThumbnail';
import { RemoteImage } from '../RemoteImage';

// Gives a tint to a design that is no longer shared, and so has no id.
const FALLBACK_ID = '0001';

/** The picture of a shared design, on its tile. */
export function SharedThumbnail({ design, style }) {
  return (
    <DesignTile designId={design.id ?? FALLBACK_ID} style={style}>
      <RemoteImage
        path={design.thumbnailPath}
        fallback={<FallbackPicture />}
        style={styles.picture}
      />
    </DesignTile>
  );
}

const styles = StyleSheet.create({
  picture: {
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
