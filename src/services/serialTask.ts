/** Returns a function that runs each task after the previous one has resolved or rejected. */
export function createTaskQueue() {
  let latestRun: Promise<unknown> = Promise.resolve();
  return function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const run = latestRun.then(task, task);
    latestRun = run;
    return run;
  };
}

/**
 * Returns a function that runs `task` after the run in progress, so that runs never overlap. The
 * calls made before a run starts share that run and its result. Pass `enqueueTask` to share the
 * queue with other tasks.
 */
export function createSerialTask<Result>(
  task: () => Promise<Result>,
  enqueueTask = createTaskQueue(),
): () => Promise<Result> {
  let queuedRun: Promise<Result> | undefined;

  function startRun(): Promise<Result> {
    queuedRun = undefined;
    return task();
  }

  return () => (queuedRun ??= enqueueTask(startRun));
}
