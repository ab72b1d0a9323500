import { Image, StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import {
  LOGIN_PICTURES,
  PICTURE_PASSWORD_LENGTH,
} from '../../config/loginPictures';
import { colors, durationsMs, radii, spacing } from '../../theme';
import { strings } from '../../translations';
import { AppText } from '../AppText';

const text = strings.classAccounts;
const SLOT_SIZE = 72;

function PictureSlot({ position, pictureId, isNext }) {
  return (
    <View
      accessible
      role="img"
      aria-label={text.pictureSlot(position, text.pictures[pictureId])}
      style={[
        styles.slot,
        isNext && styles.nextSlot,
        pictureId && styles.filledSlot,
      ]}
    >
      {pictureId ? (
        <>
          <Animated.View entering={ZoomIn.duration(durationsMs.fast)}>
            <Image source={LOGIN_PICTURES[pictureId]} style={styles.picture} />
          </Animated.View>
          <View style={styles.badge}>
            <AppText variant="captionBold" allowFontScaling={false}>
              {position}
            </AppText>
          </View>
        </>
      ) : (
        <AppText
          variant="title"
          color={isNext ? colors.primary : colors.textSecondary}
        >
          {position}
        </AppText>
      )}
    </View>
  );
}

/** A picture password in order. Positions beyond `pictureIds` show as empty. */
export function PictureSlots({ pictureIds }) {
  return (
    <View style={styles.row}>
      {Array.from({ length: PICTURE_PASSWORD_LENGTH }, (_, index) => (
        <PictureSlot
          key={index}
          position={index + 1}
          pictureId={pictureIds[index]}
          isNext={index === pictureIds.length}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.md },
  slot: {
    width: SLOT_SIZE,
    height: SLOT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderStyle: 'dashed',
    borderColor: colors.secondaryEdge,
    borderRadius: radii.card,
  },
  nextSlot: { borderColor: colors.primary, backgroundColor: colors.tints.blue },
  filledSlot: {
    borderStyle: 'solid',
    borderColor: colors.xp,
    backgroundColor: colors.card,
  },
  picture: { width: 52, height: 52 },
  badge: {
    position: 'absolute',
    top: -9,
    left: -9,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.xp,
  },
});
