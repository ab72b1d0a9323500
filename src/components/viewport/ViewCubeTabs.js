import { StyleSheet, View } from 'react-native';
import { ADJACENT_FACES } from '../../modeling/camera/viewCube';
import { colors, fonts, spacing } from '../../theme';
import { strings } from '../../translations';
import { AppText } from '../AppText';
import { CUBE_EDGE, FACE_COLORS } from './viewCubeStyle';

const TAB_HEIGHT = 26;
const OFFSET = (CUBE_EDGE + TAB_HEIGHT) / 2;

const TRANSFORMS = {
  up: [{ translateY: -OFFSET }],
  down: [{ translateY: OFFSET }],
  left: [{ translateX: -OFFSET }, { rotate: '-90deg' }],
  right: [{ translateX: OFFSET }, { rotate: '90deg' }],
};

/** Unfolds the four faces that a face-on view hides, so that they can still be tapped. */
export function ViewCubeTabs({ faceOnName }) {
  return Object.entries(ADJACENT_FACES[faceOnName]).map(
    ([direction, faceName]) => (
      <View
        key={direction}
        style={[
          styles.tab,
          {
            backgroundColor: FACE_COLORS[faceName],
            transform: TRANSFORMS[direction],
          },
        ]}
      >
        <AppText
          allowFontScaling={false}
          color={colors.textInverse}
          style={styles.label}
        >
          {strings.editor.camera.faces[faceName]}
        </AppText>
      </View>
    ),
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    width: CUBE_EDGE,
    height: TAB_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: spacing.sm,
  },
  label: { fontFamily: fonts.heading, fontSize: 13, lineHeight: 16 },
});
