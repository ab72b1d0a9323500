import { drawShaperScene } from '../art/ShaperSketch';
import { CHARACTER_EXAMPLES_BY_SLUG } from './characterExamples';
import { EXAMPLES_BY_SLUG } from './examples';
import { replayStrokes } from './replayStrokes';
import { SHAPER_EXAMPLES_BY_SLUG } from './shaperExamples';

/** The slugs of the Shaper and Character solutions. */
export const SOLID_SLUGS = Object.keys({
  ...SHAPER_EXAMPLES_BY_SLUG,
  ...CHARACTER_EXAMPLES_BY_SLUG,
});

/** @returns {import('./strokes').Stroke[]} */
export function getSolutionStrokes(slug) {
  if (!Object.hasOwn(EXAMPLES_BY_SLUG, slug)) {
    throw new RangeError(
      `slug must be one of [${Object.keys(EXAMPLES_BY_SLUG)}], got ${slug}`,
    );
  }
  return EXAMPLES_BY_SLUG[slug].SOLUTION_STROKES;
}

/** Returns a scene of the template's module that meets every measured criterion. */
export function createSolutionScene(slug) {
  if (Object.hasOwn(SHAPER_EXAMPLES_BY_SLUG, slug)) {
    return drawShaperScene(SHAPER_EXAMPLES_BY_SLUG[slug]);
  }
  if (Object.hasOwn(CHARACTER_EXAMPLES_BY_SLUG, slug)) {
    return CHARACTER_EXAMPLES_BY_SLUG[slug];
  }
  return replayStrokes(getSolutionStrokes(slug)).toScene();
}
