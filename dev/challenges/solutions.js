import { EXAMPLES_BY_SLUG } from './examples';
import { replayStrokes } from './replayStrokes';

/** @returns {import('./strokes').Stroke[]} */
export function getSolutionStrokes(slug) {
  if (!Object.hasOwn(EXAMPLES_BY_SLUG, slug)) {
    throw new RangeError(
      `slug must be one of [${Object.keys(EXAMPLES_BY_SLUG)}], got ${slug}`,
    );
  }
  return EXAMPLES_BY_SLUG[slug].SOLUTION_STROKES;
}

/** Returns a Blocker scene that meets every measured criterion of the template. */
export function createSolutionScene(slug) {
  return replayStrokes(getSolutionStrokes(slug)).toScene();
}
