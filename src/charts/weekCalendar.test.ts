import { createEntry } from '../../test/records';
import {
  getAxisRange,
  getDragSelection,
  getPressSelection,
  layOutBlocks,
  listFreeIntervals,
  splitDayEntries,
} from './weekCalendar';

const NOW_MS = Date.parse('2027-01-14T16:00+01:00');

function createInterval(startMinuteOfDay: number, endMinuteOfDay: number) {
  return { startMinuteOfDay, endMinuteOfDay };
}

describe('splitDayEntries', () => {
  const nightEntry = createEntry('2027-01-11 22:00', '2027-01-12 00:30');

  it('clips an entry at midnight', () => {
    expect(splitDayEntries([nightEntry], '2027-01-11', NOW_MS).timed).toEqual([
      { entry: nightEntry, startMinuteOfDay: 1320, endMinuteOfDay: 1440 },
    ]);
  });

  it('keeps the rest of a night off the axis', () => {
    expect(splitDayEntries([nightEntry], '2027-01-12', NOW_MS)).toEqual({
      timed: [],
      offAxis: [nightEntry],
    });
  });

  it.each([
    ['without clock times', createEntry('2027-01-11 00:00', '03:00', { hasNoClockTimes: true })],
    ['over 24 hours', createEntry('2027-01-11 08:00', '2027-01-12 09:00')],
  ])('keeps an entry %s off the axis', (_name, entry) => {
    expect(splitDayEntries([entry], '2027-01-11', NOW_MS).offAxis).toEqual([entry]);
  });
});

it('extends the axis by whole hours', () => {
  expect(getAxisRange([createInterval(380, 420), createInterval(1439, 1440)])).toEqual(
    createInterval(360, 1440),
  );
});

it('assigns lanes only to blocks that overlap', () => {
  const intervals = [
    createInterval(480, 780),
    createInterval(540, 600),
    createInterval(600, 660),
    createInterval(780, 840),
  ];

  const lanes = layOutBlocks(intervals).map((block) => `${block.laneIndex}/${block.laneCount}`);

  expect(lanes).toEqual(['0/2', '1/2', '1/2', '0/1']);
});

it('lists free intervals of at least a quarter of an hour', () => {
  const intervals = [createInterval(480, 780), createInterval(540, 600), createInterval(790, 840)];

  expect(listFreeIntervals(intervals, createInterval(420, 1260))).toEqual([
    createInterval(420, 480),
    createInterval(840, 1260),
  ]);
});

it.each([
  [802, 800, 860],
  [850, 840, 900],
  [930, 915, 930],
])('selects for a press at minute %i', (minuteOfDay, expectedStart, expectedEnd) => {
  expect(getPressSelection(createInterval(800, 930), minuteOfDay)).toEqual(
    createInterval(expectedStart, expectedEnd),
  );
});

it.each([
  ['down', 845, 895, createInterval(840, 900)],
  ['up', 895, 845, createInterval(840, 900)],
  ['into an entry', 845, 1000, createInterval(840, 930)],
  ['from an entry', 790, 845, null],
])('selects for a drag %s', (_name, fromMinute, toMinute, expected) => {
  expect(getDragSelection([createInterval(800, 930)], fromMinute, toMinute)).toEqual(expected);
});
