import { screen } from '@testing-library/react-native';
import { createEntry } from '../../../test/records';
import { fillField, press, renderApp } from '../../../test/renderApp';

function listTimes() {
  return ['Date', 'Start', 'End'].map((label) => screen.getByLabelText(label).props.value);
}

async function openAddTime(options = {}) {
  await renderApp(options);
  await press('Add time');
}

it('suggests a past interval after a stop', async () => {
  await renderApp({
    records: { entries: [createEntry('2027-01-14 14:00', null)] },
    now: '2027-01-14 15:25',
  });
  await press('Stop');

  await press('Add time');

  expect(listTimes()).toEqual(['2027-01-14', '13:00', '14:00']);
});

it('sets the three hours just worked', async () => {
  await openAddTime();

  await fillField('Hours', '3');

  expect(listTimes()).toEqual(['2027-01-14', '13:40', '16:40']);
});

it('sets a common length in one press', async () => {
  await openAddTime();

  await press('15 minutes', 'radio');

  expect(listTimes()).toEqual(['2027-01-14', '16:25', '16:40']);
});

it('moves a start of 22:30 at 00:32 to yesterday', async () => {
  await openAddTime({ now: '2027-01-14 00:32' });

  await fillField('Start', '22:30');

  expect(listTimes()).toEqual(['2027-01-13', '22:30', '00:30']);
});

it('suggests yesterday’s last hour at midnight', async () => {
  await openAddTime({ now: '2027-01-14 00:02' });

  expect(listTimes()).toEqual(['2027-01-13', '23:00', '00:00']);
});

it('points out a duration over 12 hours', async () => {
  await openAddTime();

  await fillField('Hours', '15');

  expect(screen.getByText(/That is over 12 hours/)).toBeOnTheScreen();
});

it('asks for at least a minute when the duration is 0', async () => {
  await openAddTime();

  await fillField('Hours', '0');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter at least 1 minute.');
});

it('keeps the duration while the note is too long', async () => {
  await openAddTime();

  await fillField('Note', 'x'.repeat(501));

  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('1');
});

describe('a time in the future', () => {
  beforeEach(async () => {
    await openAddTime();
    await fillField('End', '19:00');
    await fillField('Start', '18:00');
  });

  it('moves to the previous day on request', async () => {
    await press(/^Move to Wed,? 13 Jan/);

    expect(listTimes()).toEqual(['2027-01-13', '18:00', '19:00']);
  });

  it('is saved at once, counts, and is marked', async () => {
    await press('Save');

    expect(
      screen.getByRole('button', { name: 'School, 18:00–19:00, School, In the future, 1 hour' }),
    ).toBeOnTheScreen();
  });
});

it('edits an entry without clock times by its duration', async () => {
  const entry = createEntry('2027-01-14 00:00', '02:00', {
    hasNoClockTimes: true,
    source: 'import',
    importId: 'file',
  });
  const { store } = await renderApp({ records: { entries: [entry] } });
  await press(/^School, No clock times/);
  expect(screen.queryByLabelText('Start')).toBeNull();

  await fillField('Minutes', '30');
  await press('Save');

  expect(
    screen.getByRole('button', { name: 'School, No clock times, School, 2 hours 30 minutes' }),
  ).toBeOnTheScreen();
  expect(store.findRecord('entries', entry.id).importId).toBe('file');
});
