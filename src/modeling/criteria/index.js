import {
  checkColorCount,
  checkFlatBase,
  checkSize,
  checkVoxelCount,
} from './amounts';
import { checkConnected, checkStaticStability } from './balance';
import { checkMirrorSymmetry } from './mirrorSymmetry';
import { ModelAnalysis } from './ModelAnalysis';
import { checkOpenCavity } from './openCavity';
import { checkClearSpan, checkThroughHole } from './openings';

/**
 * @typedef {{ id: string, text: string, rule: { type: string } | null }} Criterion
 * @typedef {{ type: string, amount?: number, axis?: string }} Shortfall what an unmet rule lacks
 */

/** Each takes a rule and the analysis of a non-empty grid, and returns a shortfall or null. */
const CHECKS_BY_RULE_TYPE = new Map([
  ['size', checkSize],
  ['voxelCount', checkVoxelCount],
  ['colorCount', checkColorCount],
  ['connected', checkConnected],
  ['flatBase', checkFlatBase],
  ['staticStability', checkStaticStability],
  ['mirrorSymmetry', checkMirrorSymmetry],
  ['throughHole', checkThroughHole],
  ['openCavity', checkOpenCavity],
  ['clearSpan', checkClearSpan],
]);

/** False without a rule, and for a rule type from a newer server: the user judges those. */
export function isMeasurable({ rule }) {
  return CHECKS_BY_RULE_TYPE.has(rule?.type);
}

/**
 * Evaluates the measurable criteria, in order. An empty grid meets none.
 * @param {Criterion[]} criteria
 * @param {import('../voxel/VoxelGrid').VoxelGrid} grid
 * @returns {{ id: string, isMet: boolean, shortfall: Shortfall | null }[]}
 */
export function evaluateCriteria(criteria, grid) {
  const analysis = grid.voxelCount > 0 ? new ModelAnalysis(grid) : null;
  return criteria.filter(isMeasurable).map(({ id, rule }) => {
    const shortfall = analysis
      ? CHECKS_BY_RULE_TYPE.get(rule.type)(rule, analysis)
      : { type: 'empty' };
    return { id, isMet: shortfall === null, shortfall };
  });
}
