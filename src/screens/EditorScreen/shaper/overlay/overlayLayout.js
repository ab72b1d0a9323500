import { CUBE_AREA_SIZE } from '../../../../components/viewport/viewCubeStyle';
import { HANDLE_RADIUS_PT } from '../../../../modeling/solid/editing/handles';
import { sizes, spacing } from '../../../../theme';

const BUTTON_SIZE = sizes.touchTarget;
/** Clears the view cube. */
const RAIL_TOP = 132;
/** Holds four buttons between the view cube and the size chip. */
const MIN_COLUMN_AREA_HEIGHT = RAIL_TOP + 5 * BUTTON_SIZE;

/** `top` and `right` are the lengths of the work area that a rail keeps from the handles. */
const RAIL_LAYOUTS = {
  column: {
    style: { top: RAIL_TOP, right: spacing.sm },
    top: HANDLE_RADIUS_PT,
    right: BUTTON_SIZE + spacing.sm,
  },
  row: {
    style: { top: spacing.sm, left: spacing.md, flexDirection: 'row' },
    top: BUTTON_SIZE + spacing.sm,
    right: 0,
  },
  grid: {
    style: {
      top: RAIL_TOP,
      right: spacing.sm,
      maxWidth: 2 * BUTTON_SIZE,
      flexDirection: 'row',
      flexWrap: 'wrap',
    },
    top: HANDLE_RADIUS_PT,
    right: 2 * BUTTON_SIZE + spacing.sm,
  },
};

/**
 * Returns the action rail's style, and the area of the viewport that is left for handles. In a
 * short work area the rail is a row at the top, or a grid if a challenge's goals are there.
 */
export function getOverlayLayout({ x, y, width, height }, isChallenge) {
  const shortLayoutName = isChallenge ? 'grid' : 'row';
  const { style, top, right } =
    RAIL_LAYOUTS[height < MIN_COLUMN_AREA_HEIGHT ? shortLayoutName : 'column'];
  return {
    railStyle: style,
    handleArea: {
      min: { x: x + HANDLE_RADIUS_PT, y: y + top + HANDLE_RADIUS_PT },
      max: {
        x: x + width - right - HANDLE_RADIUS_PT,
        y: y + height - HANDLE_RADIUS_PT,
      },
      corner: { x: x + width - CUBE_AREA_SIZE, y: y + CUBE_AREA_SIZE },
    },
  };
}
