import { createEntry, parseTimestamp } from '../../../test/records';
import { createSeededStore } from '../../../test/stores';
import { stopLinkedTimer } from './linkActions';

it('refuses to stop a timer that starts in the future', async () => {
  jest.useFakeTimers({ now: parseTimestamp('2027-01-14 16:00') });
  const { store } = await createSeededStore({ entries: [createEntry('2028-01-14 08:00', null)] });

  expect(stopLinkedTimer(store)).toEqual({ reason: 'startsInFuture' });
  expect(store.getState().entries.running).not.toBeNull();
});
