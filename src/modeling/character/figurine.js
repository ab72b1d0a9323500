/** A figurine is a character on its base, in millimetres. */
import { sceneColors } from '../shapes/sceneColors';

export const MM_PER_UNIT = 18.5;
export const BASE_RADIUS_MM = 20;
export const BASE_HEIGHT_MM = 3.5;
/** Soles and wheels are sunk into the base, so that they join it over an area. */
export const FIGURE_TRANSFORM = {
  position: [0, BASE_HEIGHT_MM - 0.7, 0],
  scale: MM_PER_UNIT,
};

const BASE_PROFILE = [
  [0, 0],
  [BASE_RADIUS_MM, 0],
  [BASE_RADIUS_MM, BASE_HEIGHT_MM - 1.2],
  [BASE_RADIUS_MM - 1.2, BASE_HEIGHT_MM - 0.05],
  [BASE_RADIUS_MM - 2, BASE_HEIGHT_MM],
  [0, BASE_HEIGHT_MM],
].map(point => point.map(valueMm => valueMm / MM_PER_UNIT));

export function addBase(batch) {
  batch.addLathe([sceneColors.violet, '#CDBDF7'], {
    profile: BASE_PROFILE,
    detail: 2,
    scale: MM_PER_UNIT,
  });
}
