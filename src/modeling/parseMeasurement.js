const MEASUREMENT_PATTERN =
  /^([-+−]?)\s*(\d+[.,]?\d{0,2}|[.,]\d{1,2}|\d+\.\d+)\s*(\D*)$/;

export const LENGTH_UNITS = new Map([
  ['', 1],
  ['mm', 1],
  ['cm', 10],
]);
export const ANGLE_UNITS = new Map([
  ['', 1],
  ['°', 1],
  ['deg', 1],
]);

/** Rounds to two decimals, and returns 0 for -0. */
export function roundMeasurement(value) {
  return Math.round(value * 100) / 100 + 0;
}

/**
 * Parses a typed number with a decimal point or comma and an optional unit. A comma before three
 * digits is refused, because "1,000" means 1 in some countries and 1000 in others.
 * @param {Map<string, number>} units the factor of each accepted suffix
 * @returns {number | null} null if `text` is not such a number
 */
export function parseMeasurement(text, units) {
  const match = MEASUREMENT_PATTERN.exec(text.trim());
  const factor = match && units.get(match[3].toLowerCase());
  if (!factor) {
    return null;
  }
  const [, sign, digits] = match;
  const value = Number(digits.replace(',', '.')) * factor;
  return roundMeasurement(sign === '' || sign === '+' ? value : -value);
}
