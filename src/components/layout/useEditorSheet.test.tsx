import { act, screen } from '@testing-library/react-native';
import { createBudget } from '../../../test/budgets';
import {
  CATEGORIES,
  CATEGORY_IDS,
  createAbsence,
  createEntry,
  createSchedule,
} from '../../../test/records';
import { press, renderApp } from '../../../test/renderApp';
import { createAdjustment } from '../../../test/schoolYear';
import { setUpSortableList } from '../../../test/sortableList';

beforeEach(setUpSortableList);

async function openCategory(name) {
  await press('Settings', 'tab');
  await press('Categories');
  await press(`Edit ${name}`);
}

const EDITORS = [
  {
    type: 'absences',
    record: createAbsence('leave', '2027-01-14'),
    change: { note: 'Wedding' },
    async openEditor() {
      await press(/^Today, /);
      await press(/^Leave/);
    },
  },
  {
    type: 'balanceAdjustments',
    record: createAdjustment('2026-12-15', -600),
    change: { minutes: -300 },
    async openEditor() {
      await press('Settings', 'tab');
      await press(/^Working time/);
      await press(/^Balance adjustments/);
      await press(/^Paid out/);
    },
  },
  {
    type: 'budgets',
    record: createBudget(),
    change: { name: 'Training' },
    async openEditor() {
      await press('Reports', 'tab');
      await press('School year', 'radio');
      await press(/^Directed time/);
      await press('Edit budget');
    },
  },
  {
    type: 'categories',
    record: CATEGORIES.find(({ id }) => id === CATEGORY_IDS.marking),
    change: { name: 'Grading' },
    openEditor: () => openCategory('Marking'),
  },
  {
    type: 'workSchedules',
    record: createSchedule(),
    change: { targetWeeklyMinutes: 1800 },
    async openEditor() {
      await press('Settings', 'tab');
      await press(/^Working time/);
      await press(/^Since /);
    },
  },
];

it.each(EDITORS)(
  "keeps another device's edit of $type when Save follows no change",
  async ({ type, record, change, openEditor }) => {
    const { store } = await renderApp({ records: { [type]: [record] } });
    await openEditor();
    const pulled = { ...record, ...change, updatedAt: Date.now() + 1000 };
    await act(() => store.mergePulledRecords({ [type]: [pulled] }));

    await press('Save');

    expect(store.findRecord(type, record.id)).toMatchObject(change);
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  },
);

describe('a pull while the deletion of a category waits for confirmation', () => {
  function pullDuringConfirmation({ store, services }, records) {
    services.dialogs.requestConfirmation.mockImplementationOnce(() =>
      store.mergePulledRecords(records),
    );
  }

  it('prompts for a target when it adds an entry to the category', async () => {
    const app = await renderApp();
    await openCategory('Marking');
    const entry = createEntry('2027-01-14 08:00', '09:00', { categoryId: CATEGORY_IDS.marking });
    pullDuringConfirmation(app, { entries: [entry] });

    await press('Delete category');

    expect(screen.getByRole('radio', { name: 'School' })).toBeOnTheScreen();
  });

  it('keeps the category when it deletes all the others', async () => {
    const app = await renderApp();
    await openCategory('Marking');
    const updatedAt = Date.now() + 1000;
    const categories = CATEGORIES.filter(({ id }) => id !== CATEGORY_IDS.marking).map((other) => ({
      ...other,
      deleted: true,
      updatedAt,
    }));
    pullDuringConfirmation(app, { categories });

    await press('Delete category');

    expect(app.store.getState().categories).toMatchObject([{ name: 'Marking' }]);
  });

  it('accepts another target when it deletes the chosen one', async () => {
    const entry = createEntry('2027-01-14 08:00', '09:00');
    const app = await renderApp({ records: { entries: [entry] } });
    await openCategory('School');
    await press('Delete category');
    await press('Marking', 'radio');
    const marking = app.store.findRecord('categories', CATEGORY_IDS.marking);
    const updatedAt = Date.now() + 1000;
    pullDuringConfirmation(app, { categories: [{ ...marking, deleted: true, updatedAt }] });
    await press(/^Move/);

    await press(/^Tests/, 'radio');
    await press(/^Move/);

    expect(app.store.findRecord('entries', entry.id).categoryId).toBe(CATEGORY_IDS.tests);
  });
});
