import { Image, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';

const PICTURE_SIZE = 148;

/** A large picture of a reward or badge on a tinted panel, for the top of a sheet. */
export function PictureStage({ image, tint }) {
  return (
    <View style={[styles.stage, { backgroundColor: tint }]}>
      <View style={styles.disc} />
      <Image source={image} resizeMode="contain" style={styles.picture} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.md,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  disc: {
    position: 'absolute',
    width: PICTURE_SIZE * 1.5,
    height: PICTURE_SIZE * 1.5,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    opacity: 0.55,
  },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE },
});
