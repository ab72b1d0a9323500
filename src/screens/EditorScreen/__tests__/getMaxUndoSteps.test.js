import { getMaxUndoSteps } from '../getMaxUndoSteps';

test.each([
  [1.8, 50],
  [2.8, 100],
])(
  'a device with %d GiB keeps %d undo steps',
  (gibibytes, expectedStepCount) => {
    expect(getMaxUndoSteps(gibibytes * 1024 ** 3)).toBe(expectedStepCount);
  },
);
