import {
  DEFAULT_PALETTE,
  PALETTE_COLOR_NAMES,
} from '../../../modeling/voxel/palette';

export function getPaletteColor(name) {
  return DEFAULT_PALETTE[PALETTE_COLOR_NAMES.indexOf(name)];
}

/** The colour of a new shape and of its tile, by type, in toolbar order. */
export const SHAPE_COLORS = {
  cube: getPaletteColor('red'),
  sphere: getPaletteColor('blue'),
  cylinder: getPaletteColor('orange'),
  cone: getPaletteColor('purple'),
  torus: getPaletteColor('teal'),
  text: getPaletteColor('yellow'),
};
