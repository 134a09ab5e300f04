import { screen } from '@testing-library/react-native';
import { createFakeBilling } from '../../../dev/billing.fake';
import { createBudget } from '../../../test/budgets';
import { CATEGORY_IDS, createEntry, createSchedule } from '../../../test/records';
import { fillField, press, renderApp, setSwitch } from '../../../test/renderApp';
import { setUpSortableList } from '../../../test/sortableList';
import { createSlot } from '../../../test/timetable';

const { school, marking, tests } = CATEGORY_IDS;
const ENTRIES = [
  createEntry('2027-01-11 08:00', '13:00'),
  createEntry('2027-01-12 14:00', '16:00', { categoryId: marking }),
];

/** Without the subscription. */
async function renderSchoolYear(records = {}) {
  const app = await renderApp({
    records: { entries: ENTRIES, ...records },
    services: { billing: createFakeBilling('expired') },
  });
  await press('Reports', 'tab');
  await press('School year', 'radio');
  return app;
}

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

it("sets up England's directed time from the preset", async () => {
  await renderSchoolYear();

  await press('Add budget');
  await press(/^England: directed time/);
  await press('Save');

  expect(getButton('Directed time, 5 hours of 1265 hours, 1260 hours left')).toBeOnTheScreen();
});

it('adds a percentage of the annual hours over all categories', async () => {
  const workSchedules = [createSchedule({ annualMinutes: 1552 * 60, schoolDayCount: 190 })];
  await renderSchoolYear({ workSchedules });

  await press('Add budget');
  await fillField('Name', 'Training');
  await press('Percentage', 'radio');
  await fillField('Percent of annual hours', '5');
  await press('Save');

  expect(screen.getByText('of 77:36')).toBeOnTheScreen();
  expect(screen.getByText('70:36 left')).toBeOnTheScreen();
});

it('displays each error of an incomplete budget, and saves nothing', async () => {
  const { store } = await renderSchoolYear();

  await press('Add budget');
  await setSwitch('All categories', false);
  await press('Save');

  expect(screen.getByText('Enter a name of up to 40 characters.')).toBeOnTheScreen();
  expect(screen.getByText(/^Enter up to 8784 hours/)).toBeOnTheScreen();
  expect(screen.getByText('Choose at least one category.')).toBeOnTheScreen();
  expect(store.getState().budgets).toEqual([]);
});

it.each([
  [9 * 60, 'On your timetable, you pass the limit on 15 January'],
  [6 * 60, 'You passed the limit on 12 January'],
])('names the date for a limit of %i minutes', async (minutes, expectedText) => {
  await renderSchoolYear({
    budgets: [createBudget({ minutes })],
    timetableSlots: [createSlot(5, '08:00-11:00')],
  });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("copies the last school year's budgets", async () => {
  await renderSchoolYear({ budgets: [createBudget()] });

  await press('Next school year');
  await press('Copy from 2026/27');

  expect(getButton('Directed time, 0 minutes of 1265 hours, 1265 hours left')).toBeOnTheScreen();
});

describe("a budget's page", () => {
  async function renderPage() {
    const app = await renderSchoolYear({ budgets: [createBudget({ name: '' })] });
    await press(/^Contract hours, /);
    return app;
  }

  it('displays its hours by category, by week and by day', async () => {
    await renderPage();

    expect(getButton('Marking, 2 hours, 29%')).toBeOnTheScreen();
    expect(screen.getByText('7:00 used')).toBeOnTheScreen();
    expect(getButton(/12 Jan 2027, 2 hours$/)).toBeOnTheScreen();
  });

  it('displays an edit', async () => {
    await renderPage();

    await press('Edit budget');
    await fillField('Hours in the school year', '6');
    await press('Save');

    expect(screen.getByLabelText('Over, 1 hour')).toBeOnTheScreen();
  });

  it('counts only the selected categories after an edit', async () => {
    await renderPage();

    await press('Edit budget');
    await setSwitch('All categories', false);
    await press('Marking', 'checkbox');
    await press('Save');

    expect(screen.getByLabelText('Used, 2 hours')).toBeOnTheScreen();
  });

  it('closes when the budget is deleted', async () => {
    await renderPage();

    await press('Edit budget');
    await press('Delete budget');

    expect(screen.getByText(/^Set a target or a limit/)).toBeOnTheScreen();
  });
});

describe('deleting a category', () => {
  beforeEach(setUpSortableList);

  async function requestDeletion(name: string, categoryIds: string[]) {
    const app = await renderSchoolYear({ budgets: [createBudget({ categoryIds })] });
    await press('Settings', 'tab');
    await press(/^Categories/);
    await press(`Edit ${name}`);
    await press('Delete category');
    return app;
  }

  it('announces that a budget will count nothing, and marks it', async () => {
    const { services } = await requestDeletion('Tests', [tests]);
    await press('Reports', 'tab');

    expect(services.dialogs.requestConfirmation.mock.lastCall[0].message).toContain(
      'The budget “Directed time” will count nothing until you choose another category.',
    );
    expect(screen.getByText('Its categories were deleted, so it counts nothing')).toBeOnTheScreen();
  });

  it('announces that a budget will count the category that takes over', async () => {
    const { services } = await requestDeletion('School', [school]);

    await press('Marking', 'radio');
    await press('Move');

    expect(services.dialogs.requestConfirmation.mock.lastCall[0].message).toContain(
      'The budget “Directed time” will count “Marking” instead, with all of its hours.',
    );
  });
});
