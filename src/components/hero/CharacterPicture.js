import { Image, StyleSheet, View } from 'react-native';
import { getHeadCenter, listHeroImages } from './listHeroImages';

/** The visible square, in hero units: its side, and its centre's height above the skull's or the floor. */
const CROPS = {
  face: { side: 2.05, aboveHead: 0 },
  portrait: { side: 2.45, aboveHead: 0 },
  head: { side: 2.8, aboveHead: 0.1 },
  hat: { side: 3, aboveHead: 0.4 },
  outfit: { side: 2.5, aboveFloor: 1.05 },
  figure: { side: 3.8, aboveFloor: 1.65 },
};
const FLOOR_MARGIN = 0.25;

function getWindow(crop, partIds, images) {
  const { side, aboveHead, aboveFloor } = CROPS[crop];
  if (aboveHead !== undefined) {
    const [headX, headY] = getHeadCenter(partIds);
    return { side, left: headX - side / 2, top: headY + aboveHead + side / 2 };
  }
  // A tall hat shrinks the figure, and its feet stay on the floor.
  const top = Math.max(
    aboveFloor + side / 2,
    ...(crop === 'figure' ? images.map(image => image.top) : []),
  );
  const fittedSide = crop === 'figure' ? top + FLOOR_MARGIN : side;
  return { side: fittedSide, left: -fittedSide / 2, top };
}

/**
 * A decorative square picture of any character, `size` points wide, made of bundled images. It
 * needs no canvas, so it can be in a list. The parent clips it.
 *
 * @param {{ character: object, crop: keyof CROPS, size: number, style?: object }} props
 */
export function CharacterPicture({ character, crop, size, style }) {
  const images = listHeroImages(character);
  const { side, left, top } = getWindow(crop, character.partIds, images);
  const scale = size / side;
  return (
    <View
      aria-hidden
      pointerEvents="none"
      style={[{ width: size, height: size }, style]}
    >
      {images.map(image => (
        <Image
          key={image.name}
          testID={image.name}
          source={image.source}
          tintColor={image.tintColor}
          resizeMode="stretch"
          fadeDuration={0}
          style={[
            styles.image,
            {
              left: (image.left - left) * scale,
              top: (top - image.top) * scale,
              width: image.width * scale,
              height: image.height * scale,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ image: { position: 'absolute' } });
