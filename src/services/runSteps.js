/** The longest time that steps hold the JavaScript thread before touches are handled. */
const TIME_SLICE_MS = 24;

function yieldToEventLoop() {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/**
 * Runs a generator that yields its progress, from 0 to 1, in time slices.
 *
 * @template Result
 * @param {Generator<number, Result>} steps
 * @param {{ signal: AbortSignal, onProgress?: (fraction: number) => void }} options
 * @returns {Promise<Result | null>} null if `signal` was aborted
 */
export async function runSteps(steps, { signal, onProgress }) {
  let sliceStartMs = Date.now();
  while (!signal.aborted) {
    const { done, value } = steps.next();
    if (done) {
      return value;
    }
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      onProgress?.(value);
      await yieldToEventLoop();
      sliceStartMs = Date.now();
    }
  }
  // Runs the generator's finally blocks, which free its memory.
  steps.return();
  return null;
}
