import { useEffect, useState } from 'react';
import { evaluateCriteria } from '../../../modeling/criteria';
import {
  evaluateSceneCriteria,
  resolveSceneCriteria,
} from '../../../modeling/criteria/sceneCriteria';
import { runSteps } from '../../../services/runSteps';

/** Lets the frame that shows the stroke be drawn first. */
export const EVALUATION_DELAY_MS = 60;
/** The idle time before a boolean operation starts. */
export const RESOLUTION_DELAY_MS = 700;

/** A pending result keeps its previous `isMet`, so that the count does not drop at every edit. */
function evaluateDocument(criteria, { design, document }, previous) {
  const results =
    design.module === 'blocker'
      ? evaluateCriteria(criteria, document.grid)
      : evaluateSceneCriteria(criteria, document.toScene());
  const wasMet = id =>
    Boolean(previous?.results.find(result => result.id === id)?.isMet);
  return {
    criteria,
    version: document.getVersion(),
    results: results.map(result =>
      result.isPending ? { ...result, isMet: wasMet(result.id) } : result,
    ),
  };
}

/**
 * Returns the results of the measurable `criteria` for the committed design. They are evaluated in
 * a timer after a change, and never while a finger is on the viewport. Pending results are then
 * resolved in time slices, which a touch or another change cancels.
 *
 * @param {import('../../../components/editor/DesignSaver').DesignSaver} saver
 * @param {import('../ObservableArbiter').ObservableArbiter} arbiter
 */
export function useCriterionResults(criteria, saver, arbiter) {
  const [evaluation, setEvaluation] = useState(() =>
    evaluateDocument(criteria, saver),
  );

  useEffect(() => {
    const { document } = saver;
    let timeoutId;
    let controller;

    async function resolveResults() {
      controller = new AbortController();
      const { signal } = controller;
      // A boolean operation can exhaust memory.
      await saver.save({ shouldUpload: false });
      const steps = resolveSceneCriteria(criteria, document.toScene());
      const results = await runSteps(steps, { signal });
      if (!signal.aborted) {
        setEvaluation({ ...evaluation, results });
      }
    }

    function cancelWork() {
      clearTimeout(timeoutId);
      controller?.abort();
    }

    function scheduleWork() {
      cancelWork();
      if (arbiter.isTouching) {
        return;
      }
      const isStale =
        evaluation.version !== document.getVersion() ||
        evaluation.criteria !== criteria;
      if (isStale) {
        timeoutId = setTimeout(
          () => setEvaluation(evaluateDocument(criteria, saver, evaluation)),
          EVALUATION_DELAY_MS,
        );
      } else if (evaluation.results.some(({ isPending }) => isPending)) {
        timeoutId = setTimeout(resolveResults, RESOLUTION_DELAY_MS);
      }
    }

    const unsubscribeFromDocument = document.subscribe(scheduleWork);
    const unsubscribeFromArbiter = arbiter.subscribe(scheduleWork);
    scheduleWork();
    return () => {
      cancelWork();
      unsubscribeFromDocument();
      unsubscribeFromArbiter();
    };
  }, [arbiter, criteria, evaluation, saver]);

  return evaluation.results;
}
