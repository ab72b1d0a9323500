import { roundMeasurement } from '../../../modeling/parseMeasurement';
import { MEASUREMENTS } from '../../../modeling/solid/editing/measurements';
import { colors } from '../../../theme';

/** The view cube's colours for X, Y and Z. */
export const AXIS_COLORS = [
  colors.viewCube.horizontal,
  colors.viewCube.vertical,
  colors.viewCube.depth,
];

/** Width, depth, height: the order of the size chip and of the export sheet. */
export const DISPLAYED_AXES = [0, 2, 1];

export function getRoundedValues(mode, nodes) {
  return MEASUREMENTS[mode].getValues(nodes).map(roundMeasurement);
}
