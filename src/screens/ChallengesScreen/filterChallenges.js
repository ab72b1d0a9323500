import { isChallengeCompleted } from '../../components/challenges/challengeState';

export const COMPLETION_FILTERS = ['all', 'todo', 'done'];

/** A null `module` matches every module. */
export const DEFAULT_FILTER = { completion: 'all', module: null };

/** The distinct modules of `challenges`, in alphabetical order. */
export function listModules(challenges) {
  return [...new Set(challenges.map(challenge => challenge.module))].sort();
}

export function filterChallenges(challenges, { completion, module }) {
  return challenges.filter(
    challenge =>
      (module === null || challenge.module === module) &&
      (completion === 'all' ||
        isChallengeCompleted(challenge) === (completion === 'done')),
  );
}
