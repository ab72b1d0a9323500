const COLORS_BY_NAME = {
  white: '#FFFFFF',
  lightGrey: '#B8BFD3',
  darkGrey: '#6B7392',
  navy: '#2A2F52',
  red: '#F0484F',
  orange: '#FF8A3D',
  yellow: '#FFD23F',
  lime: '#9BDB4D',
  green: '#2FB36B',
  teal: '#4FC6B2',
  skyBlue: '#6CCBFF',
  blue: '#2B7DE9',
  purple: '#8E62E8',
  pink: '#FF8FC2',
  tan: '#F2C594',
  brown: '#9A6238',
};

/** `colorIndex` n selects `DEFAULT_PALETTE[n - 1]`; 0 is an empty cell. */
export const DEFAULT_PALETTE = Object.values(COLORS_BY_NAME);
export const PALETTE_COLOR_NAMES = Object.keys(COLORS_BY_NAME);
export const PALETTE_SIZE = DEFAULT_PALETTE.length;

export function validateColorIndex(colorIndex, minIndex = 0) {
  if (
    !Number.isInteger(colorIndex) ||
    colorIndex < minIndex ||
    colorIndex > PALETTE_SIZE
  ) {
    throw new RangeError(
      `colorIndex must be in [${minIndex}, ${PALETTE_SIZE}], got ${colorIndex}`,
    );
  }
}
