import { countBits, WORD_STRIDE_Y, WORD_STRIDE_Z } from '../voxel/gridLayout';

const roundToTenth = value => Math.round(value * 10) / 10;

/** Returns a bounding box's `height`, its longer horizontal side (`length`) and its shorter (`width`). */
export function getDimensions({ min, max }) {
  const sizeX = max[0] - min[0];
  const sizeZ = max[2] - min[2];
  return {
    length: Math.max(sizeX, sizeZ),
    width: Math.min(sizeX, sizeZ),
    height: max[1] - min[1],
  };
}

export function checkRange(value, { min, max }, lowType, highType) {
  if (value < (min ?? 0)) {
    return { type: lowType, amount: min - value };
  }
  if (value > (max ?? Infinity)) {
    return { type: highType, amount: value - max };
  }
  return null;
}

export function checkSize(rule, { bounds }) {
  const value = getDimensions(bounds)[rule.axis];
  const shortfall = checkRange(value, rule, 'sizeTooSmall', 'sizeTooLarge');
  return shortfall && { ...shortfall, axis: rule.axis };
}

/** Returns `getDimensions` to the nearest 0.1 mm. */
export function getDimensionsMm(bounds) {
  const { length, width, height } = getDimensions(bounds);
  return {
    length: roundToTenth(length),
    width: roundToTenth(width),
    height: roundToTenth(height),
  };
}

/** The shortfall is rounded up to whole millimetres, so that following it meets the rule. */
export function checkSizeMm(rule, bounds) {
  const value = getDimensionsMm(bounds)[rule.axis];
  const shortfall = checkRange(value, rule, 'tooSmallMm', 'tooLargeMm');
  return (
    shortfall && {
      ...shortfall,
      amount: Math.ceil(shortfall.amount),
      axis: rule.axis,
    }
  );
}

export function checkVoxelCount(rule, { grid }) {
  return checkRange(grid.voxelCount, rule, 'tooFewVoxels', 'tooManyVoxels');
}

/** Stops counting once `limit` colours are found. */
function countColors({ occupancy, packedCells }, { min, max }, limit) {
  const firstWord = min[0] >> 4;
  const lastWord = (max[0] - 1) >> 4;
  const minY = min[1];
  const maxY = max[1];
  // Bit n stands for colour index n.
  let colorBits = 0;
  let previousColors = 0;
  for (let z = min[2]; z < max[2] && countBits(colorBits >> 1) < limit; z++) {
    for (let y = minY; y < maxY; y++) {
      const rowOffset = y * WORD_STRIDE_Y + z * WORD_STRIDE_Z;
      for (let word = firstWord; word <= lastWord; word++) {
        let groupIndex = (rowOffset + word) * 4;
        for (let mask = occupancy[rowOffset + word]; mask !== 0; mask >>= 4) {
          const colors = packedCells[groupIndex++];
          if (colors !== previousColors) {
            previousColors = colors;
            colorBits |=
              (1 << (colors & 31)) |
              (1 << ((colors >> 8) & 31)) |
              (1 << ((colors >> 16) & 31)) |
              (1 << (colors >> 24));
          }
        }
      }
    }
  }
  return countBits(colorBits >> 1);
}

export function checkColorCount(rule, { grid, bounds }) {
  const limit = (rule.max ?? null) === null ? rule.min : Infinity;
  return checkRange(
    countColors(grid, bounds, limit),
    rule,
    'tooFewColors',
    'tooManyColors',
  );
}

export function checkFlatBase({ minArea }, { grid, bounds }) {
  let area = 0;
  for (let z = bounds.min[2]; z < bounds.max[2]; z++) {
    for (let word = 0; word < WORD_STRIDE_Y; word++) {
      area += countBits(grid.occupancy[z * WORD_STRIDE_Z + word]);
    }
  }
  return checkRange(area, { min: minArea }, 'baseTooSmall');
}
