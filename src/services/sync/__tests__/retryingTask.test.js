import { createRetryingTask, getRetryDelayMs } from '../retryingTask';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createEnabledTask(execute) {
  const task = createRetryingTask(execute);
  task.enable();
  return task;
}

test.each([
  [1, 1000],
  [4, 8000],
  [2000, 60000],
])(
  'the delay after %i failures is between half of %i ms and all of it',
  (count, maxDelayMs) => {
    const delayMs = getRetryDelayMs(count);
    expect(delayMs).toBeGreaterThanOrEqual(maxDelayMs / 2);
    expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
  },
);

test('retries until a run succeeds', async () => {
  const error = new Error('offline');
  const execute = jest
    .fn()
    .mockRejectedValueOnce(error)
    .mockRejectedValueOnce(error);
  expect(await createEnabledTask(execute).run()).toBe(error);
  await jest.runAllTimersAsync();
  expect(execute).toHaveBeenCalledTimes(3);
});

test('requests during a run cause one more run', async () => {
  const execute = jest.fn().mockImplementationOnce(() => {
    task.run();
    task.run();
  });
  const task = createEnabledTask(execute);
  await task.run();
  expect(execute).toHaveBeenCalledTimes(2);
});

test('a disabled task does not retry', async () => {
  const execute = jest.fn().mockRejectedValue(new Error('offline'));
  const task = createEnabledTask(execute);
  await task.run();
  task.disable();
  await jest.runAllTimersAsync();
  expect(execute).toHaveBeenCalledTimes(1);
});
