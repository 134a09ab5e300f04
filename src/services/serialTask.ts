/**
 * Returns a function that runs `task` after the run in progress, so that runs never overlap. The
 * calls made before a run starts share that run and its result.
 */
export function createSerialTask<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let latestRun: Promise<Result> | undefined;
  let queuedRun: Promise<Result> | undefined;

  function startRun(): Promise<Result> {
    queuedRun = undefined;
    return task();
  }

  return () => {
    queuedRun ??= Promise.resolve(latestRun).then(startRun, startRun);
    latestRun = queuedRun;
    return queuedRun;
  };
}
