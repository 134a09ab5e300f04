import { createSerialTask } from './serialTask';

it('shares one run between the calls made before it starts', async () => {
  let runCount = 0;
  const runTask = createSerialTask(async () => (runCount += 1));

  expect(await Promise.all([runTask(), runTask()])).toEqual([1, 1]);
});

it('starts a run only after the previous one has finished', async () => {
  const events = [];
  let secondRun;
  const runTask = createSerialTask(async () => {
    events.push('start');
    secondRun ??= runTask();
    await new Promise((resolve) => setTimeout(resolve, 1));
    events.push('end');
  });

  await runTask();
  await secondRun;

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

it('runs again after a rejection', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error('failed')).mockResolvedValue('stored');
  const runTask = createSerialTask(task);
  await expect(runTask()).rejects.toThrow('failed');

  expect(await runTask()).toBe('stored');
});
