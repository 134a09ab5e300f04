import { CATEGORY_IDS, createEntry, parseMoment, parseTimestamp } from '../../../test/records';
import { createSeededStore } from '../../../test/stores';
import { startTimer, stopTimer, undoTimerChange } from './timerActions';

const RUNNING_ENTRY = createEntry('2027-01-14 14:00', null);

function startMarking(store, time) {
  const moment = parseMoment(`2027-01-14 ${time}`);
  return startTimer(store, { categoryId: CATEGORY_IDS.marking, moment, source: 'timer' });
}

it('starts at the place last used for the category', async () => {
  const categoryId = CATEGORY_IDS.marking;
  const entries = [
    createEntry('2026-09-20 08:00', '09:00', { categoryId, place: 'other' }),
    createEntry('2026-09-10 08:00', '09:00', { categoryId, place: 'school' }),
  ];
  const { store } = await createSeededStore({ entries });

  expect(startMarking(store, '15:00').startedEntry.place).toBe('other');
});

it('ends one second after the start when the clock was set back', async () => {
  const { store } = await createSeededStore({ entries: [RUNNING_ENTRY] });

  const { stoppedEntry } = stopTimer(store, parseMoment('2027-01-14 13:00'));

  expect(stoppedEntry.end).toBe(parseTimestamp('2027-01-14 14:00:01'));
});

it('keeps both offsets when the time zone changes while timing', async () => {
  const { store } = await createSeededStore({ entries: [RUNNING_ENTRY] });
  const moment = { timestampMs: parseTimestamp('2027-01-14 16:00'), offsetMinutes: 180 };

  expect(stopTimer(store, moment).stoppedEntry).toMatchObject({
    startOffsetMinutes: 60,
    end: moment.timestampMs,
    endOffsetMinutes: 180,
  });
});

it('does not undo a stop after another timer has started', async () => {
  const { store } = await createSeededStore({ entries: [RUNNING_ENTRY] });
  const change = stopTimer(store, parseMoment('2027-01-14 15:00'));
  startMarking(store, '15:01');

  undoTimerChange(store, change);

  expect(store.findRecord('entries', RUNNING_ENTRY.id).end).toBe(
    parseTimestamp('2027-01-14 15:00'),
  );
});

it('writes only the current month on a switch with 20,000 entries', async () => {
  const history = Array.from({ length: 20_000 }, (_, index) => {
    const start = RUNNING_ENTRY.start - (index + 1) * 4 * 3_600_000;
    return {
      ...RUNNING_ENTRY,
      id: `entry-${index}`,
      start,
      end: start + 1000,
      endOffsetMinutes: 60,
    };
  });
  const { store, storage } = await createSeededStore({ entries: [...history, RUNNING_ENTRY] });

  await startMarking(store, '15:00').isStored;

  expect(storage.writtenKeys).toEqual(['afterbell/entries/2027-01']);
});
