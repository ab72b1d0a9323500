import {
  LENGTH_UNITS,
  parseMeasurement,
} from '../../modeling/parseMeasurement';

/** The range that can be typed for the longest side. The slider covers part of it. */
export const MIN_SIZE_MM = 1;
export const MAX_SIZE_MM = 1000;

/** Steps widen with the size, so small prints get most of the slider's travel. */
const SLIDER_SEGMENTS = [
  { lastMm: 20, stepMm: 1 },
  { lastMm: 50, stepMm: 2 },
  { lastMm: 120, stepMm: 5 },
  { lastMm: 300, stepMm: 10 },
];

function createSliderSizes() {
  const sizesMm = [MIN_SIZE_MM];
  for (const { lastMm, stepMm } of SLIDER_SEGMENTS) {
    for (
      let sizeMm = sizesMm[sizesMm.length - 1] + stepMm;
      sizeMm <= lastMm;
      sizeMm += stepMm
    ) {
      sizesMm.push(sizeMm);
    }
  }
  return sizesMm;
}

/** The longest side at each slider position, ascending. */
export const SLIDER_SIZES_MM = createSliderSizes();

/** Returns the index of the slider position that is nearest to `sizeMm`. */
export function findSliderIndex(sizeMm) {
  const distances = SLIDER_SIZES_MM.map(sliderSizeMm =>
    Math.abs(sliderSizeMm - sizeMm),
  );
  return distances.indexOf(Math.min(...distances));
}

/** @returns {number | null} Millimetres, or null unless in [MIN_SIZE_MM, MAX_SIZE_MM]. */
export function parseSizeMm(text) {
  const sizeMm = parseMeasurement(text, LENGTH_UNITS);
  return sizeMm >= MIN_SIZE_MM && sizeMm <= MAX_SIZE_MM ? sizeMm : null;
}

/** Rounds to 0.01 mm, which also removes the floating-point error of a scale factor. */
export function roundSizeMm(sizeMm) {
  return Math.round(sizeMm * 100) / 100;
}
