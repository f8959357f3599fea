import { mapInSteps, mapWithTasks, runTask } from './task';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts a task of 100 steps, each of which takes one millisecond of fake time. */
function startSlowTask(options?) {
  const runStep = jest.fn(() => jest.setSystemTime(Date.now() + 1));
  const promise = runTask(mapInSteps(Array(100).fill(null), runStep), options);
  return { runStep, promise };
}

test('resolves to the result of the task', async () => {
  await expect(runTask(mapInSteps([1, 2], (value) => value * 2))).resolves.toEqual([2, 4]);
});

test('waits for a timer within 12 ms of work', async () => {
  const { runStep } = startSlowTask();
  await Promise.resolve();
  expect(runStep.mock.calls.length).toBeLessThanOrEqual(12);
  expect(jest.getTimerCount()).toBe(1);
});

test('reports progress that rises to 1', async () => {
  const progressValues = [];
  startSlowTask({ onProgress: (progress) => progressValues.push(progress) });
  await jest.runAllTimersAsync();
  expect(progressValues.length).toBeGreaterThan(8);
  expect(progressValues).toEqual([...progressValues].sort((first, second) => first - second));
  expect(progressValues.at(-1)).toBe(1);
});

test('runs no further step after an abort', async () => {
  const controller = new AbortController();
  const { runStep, promise } = startSlowTask({ signal: controller.signal });
  const stepCount = runStep.mock.calls.length;
  const errorPromise = promise.catch((error) => error);
  controller.abort();
  await jest.runAllTimersAsync();
  expect(await errorPromise).toMatchObject({ name: 'AbortError' });
  expect(runStep).toHaveBeenCalledTimes(stepCount);
});

test('does not start when the signal is already aborted', async () => {
  const { runStep, promise } = startSlowTask({ signal: { aborted: true } });
  await expect(promise).rejects.toMatchObject({ name: 'AbortError' });
  expect(runStep).not.toHaveBeenCalled();
});

test('each subtask gets an equal share of the progress', () => {
  const task = mapWithTasks(['a', 'b'], () => mapInSteps([1, 2], String));
  expect([...task]).toEqual([0.25, 0.5, 0.75, 1]);
});
