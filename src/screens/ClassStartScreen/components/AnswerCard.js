import { Image, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { LOGIN_PICTURES } from '../../../config/loginPictures';
import { colors, radii, shadows, spacing } from '../../../theme';
import { strings } from '../../../translations';

const text = strings.classAccounts.start;

const RETURNING = {
  ...text.returning,
  icon: 'check-bold',
  color: colors.success,
  tint: colors.tints.green,
  pictureIds: ['apple', 'cat', 'moon'],
};
const NEWCOMER = {
  ...text.newcomer,
  icon: 'close-thick',
  color: colors.primary,
  tint: colors.tints.blue,
  pictureIds: ['rocket'],
};

/** One answer to "Been here before?". */
export function AnswerCard({ isReturning = false, onPress }) {
  const { title, message, icon, color, tint, pictureIds } = isReturning
    ? RETURNING
    : NEWCOMER;
  return (
    <PressableScale
      label={`${title}, ${message}`}
      pressedScale={0.97}
      onPress={onPress}
      style={[styles.card, { backgroundColor: tint }]}
    >
      <View style={[styles.disc, { backgroundColor: color }]}>
        <Icon name={icon} size={28} color={colors.textInverse} />
      </View>
      <View style={styles.text}>
        <AppText variant="title">{title}</AppText>
        <AppText variant="bodyBold">{message}</AppText>
      </View>
      <View style={styles.pictures}>
        {pictureIds.map(pictureId => (
          <Image
            key={pictureId}
            source={LOGIN_PICTURES[pictureId]}
            style={isReturning ? styles.smallPicture : styles.picture}
          />
        ))}
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 108,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 3,
    borderColor: colors.card,
    borderRadius: radii.sheet,
    ...shadows.card,
  },
  disc: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  text: { flex: 1 },
  pictures: {
    width: 76,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 2,
  },
  picture: { width: 72, height: 72 },
  smallPicture: { width: 36, height: 36 },
});
