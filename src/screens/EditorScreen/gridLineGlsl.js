/**
 * Needs `varying vec2 vCell`, the floor position in millimetres. Lines are computed per pixel, so
 * they are smooth on Android, which has no anti-aliasing.
 */
export const GRID_LINE_GLSL = `
float getLineCoverage(float period, float halfWidth) {
  vec2 cellsPerPixel = fwidth(vCell);
  vec2 lineDistance = abs(fract(vCell / period + 0.5) - 0.5) * period;
  vec2 coverage = 1.0 - smoothstep(vec2(0.0), halfWidth + 1.3 * cellsPerPixel, lineDistance);
  coverage *= 1.0 - smoothstep(0.12, 0.5, cellsPerPixel / period);
  return max(coverage.x, coverage.y);
}
`;
