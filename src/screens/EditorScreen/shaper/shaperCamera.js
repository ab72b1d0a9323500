import { MAX_POSITION_MM, MAX_SIZE_MM } from '../../../modeling/solid/limits';

const EXTENT_MM = MAX_POSITION_MM + MAX_SIZE_MM;

export const CAMERA_LIMITS = {
  sceneBounds: {
    min: [-EXTENT_MM, -EXTENT_MM, -EXTENT_MM],
    max: [EXTENT_MM, EXTENT_MM, EXTENT_MM],
  },
  minDistance: 40,
  maxDistance: 12000,
};

const EMPTY_BOUNDS = { min: [-26, 0, -26], max: [26, 20, 26] };
const MIN_FRAMED_SIZE_MM = [56, 16, 36];
/** Leaves room for handles on each side, as a fraction of the model's size. */
const MARGIN_FRACTION = 0.12;

export function getFramingBounds(document) {
  const { min, max } = document.getVisibleBounds() ?? EMPTY_BOUNDS;
  const margins = MIN_FRAMED_SIZE_MM.map((minSize, axis) => {
    const size = max[axis] - min[axis];
    return Math.max((minSize - size) / 2, size * MARGIN_FRACTION);
  });
  return {
    min: min.map((value, axis) => value - margins[axis]),
    max: max.map((value, axis) => value + margins[axis]),
  };
}

/** Returns whether every corner of `bounds` appears inside the screen rectangle `area`. */
export function areBoundsInView(camera, bounds, area) {
  return [0, 1, 2, 3, 4, 5, 6, 7].every(corner => {
    const { x, y } = camera.projectPoint(
      [0, 1, 2].map(axis => bounds[(corner >> axis) & 1 ? 'max' : 'min'][axis]),
    );
    return (
      x >= area.min.x && x <= area.max.x && y >= area.min.y && y <= area.max.y
    );
  });
}
