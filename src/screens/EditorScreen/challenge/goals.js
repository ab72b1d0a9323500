import { strings } from '../../../translations';

/**
 * @typedef {object} Goal A criterion as the user sees it.
 * @property {string} id
 * @property {string} text
 * @property {boolean} isMet
 * @property {boolean} isCheckable whether the user ticks it
 * @property {boolean} isPending whether it is being measured; `isMet` is then the previous result
 * @property {string | null} shortfallText
 */

/** @returns {Goal[]} A criterion that has no result is one that the user ticks. */
export function createGoals(criteria, results, checkedCriterionIds) {
  return criteria.map(({ id, text }) => {
    const result = results.find(candidate => candidate.id === id);
    const isCheckable = !result;
    const { isMet, shortfall, isPending = false } = result ?? {};
    return {
      id,
      text,
      isCheckable,
      isPending,
      isMet: isCheckable ? checkedCriterionIds.includes(id) : isMet,
      shortfallText: shortfall
        ? strings.goals.shortfalls[shortfall.type](shortfall)
        : null,
    };
  });
}

/** @returns {Goal[]} the goals as they stood when `submission` was made */
export function createSubmittedGoals(criteria, submission) {
  return criteria.map(({ id, text }) => ({
    id,
    text,
    isCheckable: false,
    isPending: false,
    isMet: submission.results.some(
      result => result.criterionId === id && result.isMet,
    ),
    shortfallText: null,
  }));
}

export function countMetGoals(goals) {
  return goals.filter(goal => goal.isMet).length;
}

/** Returns `ids` with `id` added, or removed if it is present. */
export function toggleId(ids, id) {
  return ids.includes(id)
    ? ids.filter(otherId => otherId !== id)
    : [...ids, id];
}
