import { buildSceneSolid } from '../export';
import { characterRules } from './characterRules';
import { NEEDS_SOLID, shaperRules } from './shaperRules';

/**
 * @typedef {object} SceneResult
 * @property {string} id
 * @property {boolean} isMet
 * @property {import('.').Shortfall | null} shortfall
 * @property {boolean} isPending whether only `resolveSceneCriteria` can decide it
 */

const RULES_BY_MODULE = { shaper: shaperRules, character: characterRules };

/**
 * Evaluates the measurable criteria of a Shaper or Character scene, in order, and runs no boolean
 * operation. Without `solid`, the results that depend on it are pending.
 * @returns {SceneResult[]}
 */
export function evaluateSceneCriteria(criteria, scene, solid = null) {
  const { createModel, checksByRuleType } = RULES_BY_MODULE[scene.module];
  const model = createModel(scene, solid);
  return criteria
    .filter(({ rule }) => checksByRuleType.has(rule?.type))
    .map(({ id, rule }) => {
      const outcome = model
        ? checksByRuleType.get(rule.type)(rule, model)
        : { type: 'empty' };
      const isPending = outcome === NEEDS_SOLID;
      const shortfall = isPending ? null : outcome;
      return { id, isMet: outcome === null, shortfall, isPending };
    });
}

/**
 * Evaluates the criteria with no result pending. If the solid cannot be built, the criteria that
 * need it are unmet, so that the design can still be submitted.
 * @returns {Generator<number, SceneResult[]>}
 */
export function* resolveSceneCriteria(criteria, scene) {
  const results = evaluateSceneCriteria(criteria, scene);
  if (!results.some(({ isPending }) => isPending)) {
    return results;
  }
  let solid;
  try {
    solid = yield* buildSceneSolid(scene);
  } catch (error) {
    const type =
      error.code === 'holes_remove_everything' ? 'nothingLeft' : 'checkFailed';
    return results.map(result =>
      result.isPending
        ? { ...result, isPending: false, shortfall: { type } }
        : result,
    );
  }
  return evaluateSceneCriteria(criteria, scene, solid);
}
