import { drawShaperScene } from '../ShaperSketch';
import { CHARACTER_STARTER_SCENES } from './characters';
import { SHAPER_STARTER_DESIGNS } from './shaper';

/** The scene of each Shaper and Character starter design, by slug. */
export const SOLID_STARTER_SCENES = {
  ...Object.fromEntries(
    Object.entries(SHAPER_STARTER_DESIGNS).map(([slug, drawDesign]) => [
      slug,
      drawShaperScene(drawDesign),
    ]),
  ),
  ...CHARACTER_STARTER_SCENES,
};
