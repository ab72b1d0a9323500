import { useEffect, useState } from 'react';
import { evaluateCriteria } from '../../../modeling/criteria';

/** Lets the frame that shows the stroke be drawn first. */
export const EVALUATION_DELAY_MS = 60;

/**
 * Returns the results of the measurable `criteria` for the document's committed voxels. They are
 * evaluated in a timer after a change, and never while a finger is on the viewport.
 *
 * @param {import('../ObservableArbiter').ObservableArbiter} arbiter
 */
export function useCriterionResults(criteria, document, arbiter) {
  const [evaluation, setEvaluation] = useState(() =>
    evaluateDocument(criteria, document),
  );

  useEffect(() => {
    let timeoutId;
    function scheduleEvaluation() {
      clearTimeout(timeoutId);
      const isStale =
        evaluation.version !== document.getVersion() ||
        evaluation.criteria !== criteria;
      if (isStale && !arbiter.isTouching) {
        timeoutId = setTimeout(
          () => setEvaluation(evaluateDocument(criteria, document)),
          EVALUATION_DELAY_MS,
        );
      }
    }
    const unsubscribeFromDocument = document.subscribe(scheduleEvaluation);
    const unsubscribeFromArbiter = arbiter.subscribe(scheduleEvaluation);
    scheduleEvaluation();
    return () => {
      clearTimeout(timeoutId);
      unsubscribeFromDocument();
      unsubscribeFromArbiter();
    };
  }, [arbiter, criteria, document, evaluation]);

  return evaluation.results;
}

function evaluateDocument(criteria, document) {
  return {
    criteria,
    version: document.getVersion(),
    results: evaluateCriteria(criteria, document.grid),
  };
}
