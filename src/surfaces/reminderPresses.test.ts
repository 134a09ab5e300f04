import { deferReminderPresses } from './reminderPresses';

it('reports the press that launched the app after the queued commands are applied', async () => {
  const notifications = { subscribeToReminderPresses: (listener) => listener('widget-start') };
  const events = [];
  const deferred = deferReminderPresses(notifications, async () => {
    await Promise.resolve();
    events.push('applied');
  });

  await new Promise((resolve) =>
    deferred.subscribeToReminderPresses((entryId) => resolve(events.push(entryId))),
  );

  expect(events).toEqual(['applied', 'widget-start']);
});
