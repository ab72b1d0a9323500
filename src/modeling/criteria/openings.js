/** A through-hole is an enclosed gap in the model's silhouette along any axis. */
export function checkThroughHole({ minSize }, analysis) {
  const size = Math.max(
    ...Object.values(analysis.getSilhouettes()).map(({ region, plane }) =>
      region.measureSquare(region.findEnclosedCells(plane), minSize),
    ),
  );
  if (size >= minSize) {
    return null;
  }
  return { type: size === 0 ? 'holeMissing' : 'holeTooSmall' };
}

/** A clear span is a gap in a side silhouette that the model and the floor enclose together. */
export function checkClearSpan({ minLength, minHeight }, analysis) {
  if (analysis.bounds.min[1] > 0) {
    return { type: 'spanMissing' };
  }
  const { front, side } = analysis.getSilhouettes();
  const gaps = [front, side].map(({ region, plane }) => ({
    region,
    plane: region.findEnclosedCells(plane, { isFirstRowClosed: true }),
  }));
  const measureLength = height =>
    Math.max(
      ...gaps.map(({ region, plane }) =>
        region.measureColumns(plane, height, minLength),
      ),
    );

  const height = Math.max(
    ...gaps.map(({ region, plane }) =>
      region.measureRows(plane, minLength, minHeight),
    ),
  );
  if (height >= minHeight) {
    return null;
  }
  if (height > 0) {
    return { type: 'spanTooLow', amount: minHeight - height };
  }
  const length = measureLength(minHeight) || measureLength(1);
  return length > 0
    ? { type: 'spanTooShort', amount: minLength - length }
    : { type: 'spanMissing' };
}
