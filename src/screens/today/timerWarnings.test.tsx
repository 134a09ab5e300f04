import { screen } from '@testing-library/react-native';
import { CATEGORY_IDS, createEntry, parseTimestamp } from '../../../test/records';
import { advanceTime, press, renderApp } from '../../../test/renderApp';

describe('a timer that has run since 20:30, at 07:30', () => {
  beforeEach(() =>
    renderApp({
      records: { entries: [createEntry('2027-01-13 20:30', null)] },
      now: '2027-01-14 07:30',
    }),
  );

  it('asks in the top card', () => {
    expect(screen.getByRole('button', { name: /^Edit the running timer/ })).toHaveTextContent(
      'Did you forget?11:00 h · School',
    );
  });

  it('keeps running after "It is right"', async () => {
    await press('It is right');

    expect(screen.getByText('11:00:00')).toBeOnTheScreen();
  });

  it('is marked after a stop without a correction', async () => {
    await press('Stop');
    await press('Cancel');

    expect(
      screen.getByRole('button', { name: /^School, .*07:30, School, Did you forget\?/ }),
    ).toBeOnTheScreen();
  });

  it('loses its mark on "It is right" in the editor', async () => {
    await press('Stop');

    await press('It is right');

    expect(screen.queryByText(/Did you forget/)).toBeNull();
  });
});

it('keeps a confirmed 13-hour day unmarked after a restart', async () => {
  const now = '2027-01-14 21:00';
  const { storage } = await renderApp({
    records: { entries: [createEntry('2027-01-14 07:00', '20:00')] },
    now,
  });
  await press('It is right');
  await screen.unmount();

  await renderApp({ storage, now });

  expect(
    screen.getByRole('button', { name: 'School, 07:00–20:00, School, 13 hours' }),
  ).toBeOnTheScreen();
});

it('displays only the most urgent notice', async () => {
  await renderApp({ records: { entries: [createEntry('2027-01-14 02:00', '04:00')] } });
  expect(screen.queryByText(/days without hours/)).toBeNull();

  await press('It is right');

  expect(screen.getByText(/days without hours/)).toBeOnTheScreen();
});

describe('a timer that starts in the next year', () => {
  const entry = createEntry('2028-01-14 16:00', null);

  it('runs from today after its correction', async () => {
    await renderApp({ records: { entries: [entry] } });
    expect(screen.getByText('This timer starts in the future')).toBeOnTheScreen();

    await press('Correct it');
    await press(/^Move to Thu,? 14 Jan/);
    await press('Save');

    expect(screen.getByText('0:42:00')).toBeOnTheScreen();
  });

  it('switches to the next timer after its correction', async () => {
    const { store } = await renderApp({ records: { entries: [entry] } });
    await press('Correct it');
    await press('Start it now');
    await press('Save');
    await advanceTime(60_000);

    await press('Start Marking');

    expect(store.findRecord('entries', entry.id).end).toBe(parseTimestamp('2027-01-14 16:43'));
    expect(store.getState().entries.running.categoryId).toBe(CATEGORY_IDS.marking);
  });

  it('opens the editor instead of storing one second', async () => {
    const { store } = await renderApp({ records: { entries: [entry] } });

    await press('Stop School');

    expect(screen.getByText(/The clock was probably wrong/)).toBeOnTheScreen();
    expect(store.findRecord('entries', entry.id).end).toBeNull();
  });
});
