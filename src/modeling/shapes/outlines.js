/** Polygons of radius 1, for `ShapeBatch.addPrism`. */

/** Returns `repeatCount` repeats of `radii` around the origin, clockwise from +Y. */
export function createRadialOutline(repeatCount, radii) {
  const pointCount = repeatCount * radii.length;
  return Array.from({ length: pointCount }, (_, index) => {
    const angle = (index / pointCount) * 2 * Math.PI;
    const radius = radii[index % radii.length];
    return [radius * Math.sin(angle), radius * Math.cos(angle)];
  });
}

export const STAR_OUTLINE = createRadialOutline(5, [1, 0.52]);
export const SPARKLE_OUTLINE = createRadialOutline(4, [1, 0.32]);
export const GEAR_OUTLINE = createRadialOutline(8, [1, 1, 0.74, 0.74]);
export const PENNANT_OUTLINE = [
  [-0.5, 0],
  [0, -1],
  [0.5, 0],
];
export const BOLT_OUTLINE = [
  [0.35, 1],
  [-0.6, -0.15],
  [-0.08, -0.15],
  [-0.35, -1],
  [0.6, 0.2],
  [0.08, 0.2],
];
