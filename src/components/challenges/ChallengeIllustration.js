import { Image, StyleSheet, View } from 'react-native';
import { images } from '../../assets';
import { colors, radii } from '../../theme';
import { RemoteImage } from '../RemoteImage';

const TINTS = Object.values(colors.tints);
const MILLISECONDS_PER_DAY = 86400000;

/** A tint that depends only on the challenge's date, so consecutive days differ. */
export function getChallengeTint({ date }) {
  const dayIndex = Math.floor(Date.parse(date) / MILLISECONDS_PER_DAY);
  return TINTS[dayIndex % TINTS.length];
}

/** A challenge's image on its tint. A faded block stands in until the image is cached. */
export function ChallengeIllustration({
  challenge,
  hasCornerCircle = true,
  style,
  children,
}) {
  const backgroundColor = getChallengeTint(challenge);

  return (
    <View style={[styles.tile, { backgroundColor }, style]}>
      {hasCornerCircle && <View style={styles.cornerCircle} />}
      <RemoteImage
        testID="challenge-illustration"
        path={challenge.illustrationPath}
        style={styles.image}
        fallback={
          <Image
            source={images.moduleBlocker}
            resizeMode="contain"
            style={styles.fallbackImage}
          />
        }
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: 'hidden' },
  cornerCircle: {
    position: 'absolute',
    top: '-22%',
    right: '-12%',
    width: '46%',
    aspectRatio: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    opacity: 0.5,
  },
  image: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
  fallbackImage: { width: '50%', height: '50%', opacity: 0.3 },
});
