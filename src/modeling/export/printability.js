export const MIN_PRINT_SIZE_MM = 2;
export const MAX_PRINT_SIZE_MM = 250;

/** A size is a voxel count times a scale, so exactly 250 mm can arrive as 250.00000000000003. */
const TOLERANCE_MM = 1e-6;

/**
 * @param {{ sizeMm: number[], connectedComponentCount: number }} model `sizeMm` is after scaling
 * @returns {('too_small' | 'too_large' | 'loose_parts')[]}
 */
export function getPrintabilityWarnings({ sizeMm, connectedComponentCount }) {
  const warnings = [];
  if (sizeMm.some(size => size < MIN_PRINT_SIZE_MM - TOLERANCE_MM)) {
    warnings.push('too_small');
  }
  if (sizeMm.some(size => size > MAX_PRINT_SIZE_MM + TOLERANCE_MM)) {
    warnings.push('too_large');
  }
  if (connectedComponentCount > 1) {
    warnings.push('loose_parts');
  }
  return warnings;
}
