/** A computation that can be suspended. It yields its progress, from 0 to 1. */
export type Task<Result> = Generator<number, Result, void>;

export function runTask<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
