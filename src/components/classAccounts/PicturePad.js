import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  LOGIN_PICTURES,
  PICTURE_PASSWORD_LENGTH,
} from '../../config/loginPictures';
import { colors, radii, shadows, sizes, spacing } from '../../theme';
import { strings } from '../../translations';
import { IconButton } from '../IconButton';
import { PressableScale } from '../PressableScale';
import { PictureSlots } from './PictureSlots';
import { TileGrid } from './TileGrid';

const text = strings.classAccounts;
const MIN_HEIGHT_FOR_SQUARE_TILES = 720;

/**
 * Enters a picture password. A picture is used once, and tapping it again takes it back. The
 * grid has the same order and columns on every device, because children also remember positions.
 */
export function PicturePad({ pictureIds, isDisabled = false, onChange }) {
  const { height } = useWindowDimensions();
  const aspectRatio = height >= MIN_HEIGHT_FOR_SQUARE_TILES ? 1 : 1.2;
  const isFull = pictureIds.length === PICTURE_PASSWORD_LENGTH;

  return (
    <View style={styles.pad}>
      <View style={styles.slotRow}>
        <View style={styles.slots}>
          <PictureSlots pictureIds={pictureIds} />
        </View>
        <IconButton
          icon="backspace-outline"
          label={text.undoPicture}
          isDisabled={isDisabled || pictureIds.length === 0}
          onPress={() => onChange(pictureIds.slice(0, -1))}
        />
      </View>
      <TileGrid columnCount={4}>
        {Object.entries(LOGIN_PICTURES).map(([pictureId, source]) => {
          const isSelected = pictureIds.includes(pictureId);
          const isUnavailable = isFull && !isSelected;
          return (
            <PressableScale
              key={pictureId}
              role="checkbox"
              label={text.pictures[pictureId]}
              aria-checked={isSelected}
              disabled={isDisabled || isUnavailable}
              pressedScale={0.88}
              onPress={() =>
                onChange(
                  isSelected
                    ? pictureIds.filter(id => id !== pictureId)
                    : [...pictureIds, pictureId],
                )
              }
              style={[
                styles.tile,
                { aspectRatio },
                isSelected && styles.selectedTile,
              ]}
            >
              <Image
                source={source}
                resizeMode="contain"
                style={[styles.picture, isUnavailable && styles.dimmed]}
              />
            </PressableScale>
          );
        })}
      </TileGrid>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { gap: spacing.lg },
  slotRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.xs,
  },
  slots: { marginHorizontal: spacing.md },
  tile: {
    minHeight: sizes.touchTarget,
    borderWidth: 3,
    borderColor: colors.card,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  selectedTile: {
    borderColor: colors.xp,
    backgroundColor: colors.tints.yellow,
  },
  picture: {
    position: 'absolute',
    top: '8%',
    left: '8%',
    width: '84%',
    height: '84%',
  },
  dimmed: { opacity: 0.35 },
});
