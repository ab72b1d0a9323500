/**
 * Maps the progress of `steps` to the range from `start` to `end`. Delegate to it with `yield*`:
 * cancelling the caller then cancels `steps`.
 */
export function* scaleProgress(steps, start, end) {
  try {
    let step = steps.next();
    while (!step.done) {
      yield start + (end - start) * step.value;
      step = steps.next();
    }
    return step.value;
  } finally {
    steps.return();
  }
}
