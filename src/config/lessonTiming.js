import { DESIGN_STEPS } from './designSteps';

export const LESSON_MINUTES = 45;

/** Minutes for each of DESIGN_STEPS. A harder brief moves time from listening to planning and testing. */
const STEP_MINUTES = {
  easy: [6, 5, 6, 20, 8],
  medium: [5, 5, 7, 20, 8],
  hard: [4, 5, 6, 21, 9],
};

/** DESIGN_STEPS, each with the `startMinute` and `endMinute` of a lesson of `difficulty`. */
export function listTimedSteps(difficulty) {
  let endMinute = 0;
  return DESIGN_STEPS.map((step, index) => {
    const startMinute = endMinute;
    endMinute += STEP_MINUTES[difficulty][index];
    return { ...step, startMinute, endMinute };
  });
}
