/**
 * A long computation, written as a generator. It yields its progress, from 0 to 1, after each step
 * of well under a millisecond, and returns its result.
 */
export type Task<Result> = Generator<number, Result, void>;

export interface TaskOptions {
  /** Aborting rejects the task with an error named "AbortError". */
  signal?: AbortSignal;
  /** Receives the progress, from 0 to 1, at each pause and at the end. */
  onProgress?: (progress: number) => void;
}

/** Leaves room for the step that overruns it within the 12 ms that the UI may be kept waiting. */
const TIME_SLICE_MS = 9;

/** React Native's AbortSignal has neither `throwIfAborted` nor `reason`. */
function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw Object.assign(new Error('The task was aborted by its signal.'), { name: 'AbortError' });
  }
}

/** React Native runs `setImmediate` callbacks as microtasks, which would keep touches waiting. */
function waitForMacrotask(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Runs `task` in time slices, and lets the event loop run between them. */
export async function runTask<Result>(
  task: Task<Result>,
  { signal, onProgress }: TaskOptions = {},
): Promise<Result> {
  for (;;) {
    throwIfAborted(signal);
    const deadline = Date.now() + TIME_SLICE_MS;
    let step = task.next();
    while (!step.done && Date.now() < deadline) step = task.next();
    if (step.done) {
      onProgress?.(1);
      return step.value;
    }
    onProgress?.(step.value);
    await waitForMacrotask();
  }
}

/** Runs `task` as the part of a larger task whose progress goes from `start` to `end`. */
export function* scaleProgress<Result>(
  task: Task<Result>,
  start: number,
  end: number,
): Task<Result> {
  let step = task.next();
  while (!step.done) {
    yield start + (end - start) * step.value;
    step = task.next();
  }
  return step.value;
}

/** Runs the task that `createTask` returns for each item in turn, and returns the results. */
export function* mapWithTasks<Item, Result>(
  items: readonly Item[],
  createTask: (item: Item) => Task<Result>,
): Task<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    const start = results.length / items.length;
    results.push(yield* scaleProgress(createTask(item), start, start + 1 / items.length));
  }
  return results;
}

/** `items.map(transform)`, with one step for each item. */
export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  transform: (item: Item) => Result,
): Task<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(transform(item));
    yield results.length / items.length;
  }
  return results;
}
