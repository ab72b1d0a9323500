import { colors } from '../../theme';

export const CUBE_EDGE = 58;
/** Encloses the cube at any angle, and covers no more of the model than that. */
export const ANGLED_AREA_SIZE = 104;
/** Leaves a touch target of 48 pt on every side of a face-on view. */
export const CUBE_AREA_SIZE = 148;

export const FACE_COLORS = {
  top: colors.viewCube.vertical,
  bottom: colors.viewCube.vertical,
  front: colors.viewCube.depth,
  back: colors.viewCube.depth,
  left: colors.viewCube.horizontal,
  right: colors.viewCube.horizontal,
};
