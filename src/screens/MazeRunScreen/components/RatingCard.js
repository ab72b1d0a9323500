import { Image, StyleSheet, View } from 'react-native';
import { images } from '../../../assets';
import { AppText } from '../../../components/AppText';
import { PressableScale } from '../../../components/PressableScale';
import { colors, sizes, spacing } from '../../../theme';
import { strings } from '../../../translations';
import { useRating } from '../hooks/useRating';
import { pageStyles } from './MazePage';

const STAR_COUNTS = [1, 2, 3, 4, 5];
const text = strings.mazeRun.rating;

export function RatingCard({ maze }) {
  const [myStars, setStars] = useRating(maze);
  return (
    <View style={pageStyles.card}>
      <AppText variant="subheading" align="center">
        {myStars ? text.rated(myStars) : text.title}
      </AppText>
      <View role="radiogroup" aria-label={text.title} style={styles.row}>
        {STAR_COUNTS.map(starCount => (
          <PressableScale
            key={starCount}
            role="radio"
            label={text.stars(starCount)}
            aria-checked={starCount === myStars}
            pressedScale={1.2}
            onPress={() => setStars(starCount)}
          >
            <Image
              source={images.star}
              tintColor={
                starCount <= myStars ? undefined : colors.secondaryEdge
              }
              style={styles.star}
            />
          </PressableScale>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  star: { width: sizes.touchTarget, height: sizes.touchTarget },
});
