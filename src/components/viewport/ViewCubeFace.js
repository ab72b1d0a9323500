import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colors, fonts } from '../../theme';
import { strings } from '../../translations';
import { AppText } from '../AppText';
import { CUBE_EDGE, FACE_COLORS } from './viewCubeStyle';

const HALF_EDGE = CUBE_EDGE / 2;
/** Adjacent white borders overlap by this much, which hides the seam between them. */
const SEAM_OVERLAP = 1;

/** `projections` is a shared value that holds `decomposeFaceProjection` of every face. */
export function ViewCubeFace({ faceName, projections }) {
  const outerStyle = useAnimatedStyle(() => {
    const { isVisible, x, y, outerAngle, scaleY } = projections.get()[faceName];
    return {
      opacity: isVisible ? 1 : 0,
      transform: [
        { translateX: x * HALF_EDGE },
        { translateY: y * HALF_EDGE },
        { rotate: `${outerAngle.toFixed(4)}rad` },
        { scaleY },
      ],
    };
  });
  const innerStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${projections.get()[faceName].innerAngle.toFixed(4)}rad` },
    ],
  }));

  return (
    <Animated.View style={[styles.frame, outerStyle]}>
      <Animated.View
        style={[
          styles.face,
          { backgroundColor: FACE_COLORS[faceName] },
          innerStyle,
        ]}
      >
        <AppText
          allowFontScaling={false}
          color={colors.textInverse}
          style={styles.label}
        >
          {strings.editor.camera.faces[faceName]}
        </AppText>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute' },
  face: {
    width: CUBE_EDGE + SEAM_OVERLAP,
    height: CUBE_EDGE + SEAM_OVERLAP,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: 3,
  },
  label: { fontFamily: fonts.heading, fontSize: 14 },
});
