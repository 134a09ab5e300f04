import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createAbsence, createEntry, createSchedule } from '../../../test/records';
import { advanceTime, press, renderApp } from '../../../test/renderApp';

async function renderWeek(options = {}) {
  const app = await renderApp(options);
  await press('Week', 'tab');
  return app;
}

async function swipeWeek(translationX) {
  await act(() =>
    fireGestureHandler(getByGestureTestId('week-swipe'), [{ state: State.END, translationX }]),
  );
  await advanceTime(20);
}

it('leads with the balance so far, and displays the rest as hours to go', async () => {
  const entries = [
    createEntry('2027-01-11 08:00', '17:20'),
    createEntry('2027-01-12 08:00', '16:45'),
    createEntry('2027-01-14 08:00', '15:12'),
  ];
  await renderWeek({ records: { entries, absences: [createAbsence('sick', '2027-01-13')] } });

  expect(screen.getByLabelText('Week so far, plus 2 hours 5 minutes')).toBeOnTheScreen();
  expect(screen.getByText('6:43 to go')).toBeOnTheScreen();
});

it('moves to the previous week with its button', async () => {
  await renderWeek();

  await press('Previous week');

  expect(screen.getByText('Week 1 · 4 Jan – 10 Jan 2027')).toBeOnTheScreen();
});

it('moves to the next week on a swipe to the left', async () => {
  await renderWeek();

  await swipeWeek(-120);

  expect(screen.getByText('Week 3 · 18 Jan – 24 Jan 2027')).toBeOnTheScreen();
});

it('ignores a short drag', async () => {
  await renderWeek();

  await swipeWeek(-20);

  expect(screen.getByText('Week 2 · 11 Jan – 17 Jan 2027')).toBeOnTheScreen();
});

it('returns to this week in one tap', async () => {
  await renderWeek();
  await press('Previous week');
  await press('Previous week');

  await press('Back to this week');

  expect(screen.getByText('Week 2 · 11 Jan – 17 Jan 2027')).toBeOnTheScreen();
});

it('returns to this week when it is opened from Today', async () => {
  await renderWeek();
  await press('Previous week');
  await press('Today', 'tab');

  await press(/^Week so far/);

  expect(screen.getByText('Week 2 · 11 Jan – 17 Jan 2027')).toBeOnTheScreen();
});

it('renders behind Today after the launch', async () => {
  await renderApp();

  await advanceTime(2000);

  const heading = screen.getByText('Week 2 · 11 Jan – 17 Jan 2027', {
    includeHiddenElements: true,
  });
  expect(heading).not.toBeVisible();
});

it('displays the time recorded since it rendered behind Today', async () => {
  await renderApp();
  await advanceTime(2000);
  await press('Start School');
  await advanceTime(5 * 60_000);

  await press('Week', 'tab');

  expect(screen.getByRole('button', { name: /^Thursday.*, 5 minutes,/ })).toBeOnTheScreen();
});

it('keeps a week that was opened from Reports before the tabs are preloaded', async () => {
  await renderApp();
  await press('Reports', 'tab');
  await press(/^Week 1,/);

  await advanceTime(5000);

  expect(screen.getByText('Week 1 · 4 Jan – 10 Jan 2027')).toBeOnTheScreen();
});

it('advances to the next week at midnight after it was opened from Today', async () => {
  await renderApp({ now: '2027-01-17 23:59' });
  await press(/^Week so far/);

  await advanceTime(60_000);

  expect(screen.getByText('Week 3 · 18 Jan – 24 Jan 2027')).toBeOnTheScreen();
});

it('shows no balance so far for a week that has not begun', async () => {
  await renderWeek();

  await press('Next week');

  expect(screen.queryByText(/so far/)).not.toBeOnTheScreen();
  expect(screen.getByLabelText('To go, 40 hours')).toBeOnTheScreen();
});

it('marks the day of a timer that ran for over 12 hours', async () => {
  await renderWeek({ records: { entries: [createEntry('2027-01-12 07:00', '20:00')] } });

  expect(screen.getByRole('button', { name: /12 January.*Did you forget\?$/ })).toBeOnTheScreen();
});

describe('"Count from" in a week before the plan', () => {
  async function openUntrackedWeek() {
    const workSchedules = [createSchedule({ validFromDate: '2027-01-11' })];
    const entries = [createEntry('2027-01-05 08:00', '10:00')];
    const app = await renderWeek({ records: { workSchedules, entries } });
    await press('Previous week');
    return app;
  }

  it('displays the effect first, and changes nothing on Cancel', async () => {
    const { services, store } = await openUntrackedWeek();
    services.dialogs.requestConfirmation.mockResolvedValue(false);

    await press('Count from 4 Jan 2027');

    const [[{ message }]] = services.dialogs.requestConfirmation.mock.calls;
    expect(message).toContain('changes from −24:00 to −62:00');
    expect(store.getState().workSchedules).toMatchObject([{ validFromDate: '2027-01-11' }]);
  });

  it('counts the week until Undo', async () => {
    await openUntrackedWeek();

    await press('Count from 4 Jan 2027');
    expect(screen.getByText('−38:00')).toBeOnTheScreen();

    await press('Undo');
    expect(screen.getByRole('button', { name: 'Count from 4 Jan 2027' })).toBeOnTheScreen();
  });
});

it('opens Add time with the times of a gap in Day detail', async () => {
  const entries = [
    createEntry('2027-01-12 08:00', '13:00'),
    createEntry('2027-01-12 15:00', '16:00'),
  ];
  await renderWeek({ records: { entries } });
  await press(/^Tuesday,? 12 January/);

  await press('Add time for the gap 13:00–15:00');

  expect(screen.getByLabelText('Date')).toHaveDisplayValue('2027-01-12');
  expect(screen.getByLabelText('Start')).toHaveDisplayValue('13:00');
  expect(screen.getByLabelText('End')).toHaveDisplayValue('15:00');
});
