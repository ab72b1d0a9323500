import { Image, StyleSheet, View } from 'react-native';
import { images } from '../../assets';
import { colors, radii } from '../../theme';
import { RemoteImage } from '../RemoteImage';

const TINTS = Object.values(colors.tints);
const MILLISECONDS_PER_DAY = 86400000;

/**
 * A daily challenge's tint depends on its date, so consecutive days differ. That of a template or
 * an assignment depends on the slug, so a teacher and the class see the same one.
 */
export function getChallengeTint({ date, slug, assignment }) {
  const index =
    date && !assignment
      ? Math.floor(Date.parse(date) / MILLISECONDS_PER_DAY)
      : [...slug].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return TINTS[index % TINTS.length];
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
