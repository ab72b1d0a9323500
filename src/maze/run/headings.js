/** Grid directions in clockwise order. As a relative control, the index counts quarter turns. */
export const CLOCKWISE_DIRECTIONS = ['up', 'right', 'down', 'left'];

/** Returns the grid direction that `control` means to a runner who faces `heading`. */
export function rotateHeading(heading, control) {
  const quarterTurnCount =
    CLOCKWISE_DIRECTIONS.indexOf(heading) +
    CLOCKWISE_DIRECTIONS.indexOf(control);
  return CLOCKWISE_DIRECTIONS[quarterTurnCount % 4];
}

/** Returns the direction nearest to the screen vector (`x`, `y`), where `y` increases downwards. */
export function getDominantDirection(x, y) {
  if (Math.abs(x) > Math.abs(y)) {
    return x > 0 ? 'right' : 'left';
  }
  return y > 0 ? 'down' : 'up';
}
