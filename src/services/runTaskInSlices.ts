import type { Task } from '../domain/tasks/task';

const SLICE_DURATION_MS = 30;

/** Yields to the event loop between slices. Resolves to `null` once `signal` is aborted. */
export async function runTaskInSlices<Result>(
  task: Task<Result>,
  signal: AbortSignal,
  onProgress: (progress: number) => void,
): Promise<Result | null> {
  let sliceEndMs = Date.now() + SLICE_DURATION_MS;
  while (!signal.aborted) {
    const step = task.next();
    if (step.done) return step.value;
    if (Date.now() < sliceEndMs) continue;
    onProgress(step.value);
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceEndMs = Date.now() + SLICE_DURATION_MS;
  }
  return null;
}
