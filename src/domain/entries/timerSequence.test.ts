import { parseTimestamp, createEntry } from '../../../test/records';
import {
  applyAllImpliedEnds,
  applyImpliedEnd,
  createTimerSequence,
  findLastEvent,
  updateTimerSequence,
} from './timerSequence';

describe('timers that are months apart', () => {
  const january = createEntry('2027-01-14 08:00', null);
  const april = createEntry('2027-04-14 08:00', null);
  const july = createEntry('2027-07-14 08:00', null);
  const sequence = createTimerSequence([july, january, april]);

  it('ends each at the start of the next', () => {
    expect(applyImpliedEnd(january, sequence).end).toBe(parseTimestamp('2027-04-14 08:00'));
    expect(applyAllImpliedEnds(sequence).get(april)?.end).toBe(parseTimestamp('2027-07-14 08:00'));
  });

  it('leaves the latest one running', () => {
    expect(findLastEvent(sequence)?.entry).toBe(july);
    expect(applyImpliedEnd(july, sequence).end).toBeNull();
  });

  it('extends the previous one when a start is undone', () => {
    const undone = { ...april, deleted: true, timerStartedAt: null };

    const update = updateTimerSequence(sequence, [april], [undone]);

    expect(update.affectedIds).toEqual([january.id]);
    expect(applyImpliedEnd(january, update.sequence).end).toBe(parseTimestamp('2027-07-14 08:00'));
  });
});
