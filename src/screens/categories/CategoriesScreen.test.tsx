import { fireEvent, screen } from '@testing-library/react-native';
import { createExtraCategories, LONGEST_CATEGORY_NAME } from '../../../test/categories';
import { CATEGORIES, CATEGORY_IDS, createEntry } from '../../../test/records';
import { advanceTime, fillField, press, renderApp, setSwitch } from '../../../test/renderApp';
import { setUpSortableList } from '../../../test/sortableList';
import { createSlot } from '../../../test/timetable';

const SCHOOL_MORNING = createEntry('2027-01-14 08:00', '13:20');

beforeEach(setUpSortableList);

async function openCategories(records = {}) {
  const app = await renderApp({ records });
  await press('Settings', 'tab');
  await press('Categories');
  return app;
}

async function listTileNames() {
  await press('Today', 'tab');
  return screen
    .queryAllByRole('button', { name: /^Start / })
    .map((tile) => tile.props.accessibilityLabel.replace('Start ', ''));
}

async function performAction(name, actionName) {
  const handle = screen.getByLabelText(`Reorder ${name}`);
  await fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(0);
}

it('acceptance 12: shows Tests first on Today after it is moved to the top', async () => {
  await openCategories();

  await performAction('Tests', 'moveUp');
  await performAction('Tests', 'moveUp');
  await performAction('Tests', 'moveUp');

  expect((await listTileNames()).slice(0, 2)).toEqual(['Tests', 'School']);
});

it('offers no move-up action for the first category', async () => {
  await openCategories();

  expect(screen.getByLabelText('Reorder School')).toHaveProp('accessibilityActions', [
    { name: 'moveDown', label: 'Move down' },
  ]);
});

it('reorders with buttons', async () => {
  await openCategories();

  await press('Reorder with buttons');
  await press('Move down: School');

  expect((await listTileNames()).slice(0, 2)).toEqual(['Lesson preparation', 'School']);
});

it('adds a category with its color and icon as the last tile', async () => {
  const { store } = await openCategories();

  await press('Add category');
  await fillField('Name', '  Break   duty ');
  await press('Olive', 'radio');
  await press('Eye', 'radio');
  await press('Save');

  expect((await listTileNames()).at(-1)).toBe('Break duty');
  expect(store.getState().categories.at(-1)).toMatchObject({ colour: '#5F7300', icon: 'eye' });
});

it('renames a category to 40 characters', async () => {
  await openCategories();

  await press('Edit School');
  await fillField('Name', LONGEST_CATEGORY_NAME);
  await press('Save');

  expect((await listTileNames())[0]).toBe('Fachkonferenz Naturwissenschaften Sek II');
});

it.each([
  ['   ', 'Enter a name.'],
  ['x'.repeat(41), 'The name has 41 characters. Shorten it to 40.'],
  ['marking ', 'You already have a category with this name.'],
])('blocks Save for the name "%s"', async (name, expectedMessage) => {
  await openCategories();
  await press('Edit School');

  await fillField('Name', name);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('removes a category from quick-start with its switch in the list', async () => {
  await openCategories();

  await press('Show on quick-start: School', 'switch');

  expect(await listTileNames()).not.toContain('School');
});

it('keeps the timer of a category that is archived while it runs', async () => {
  const { store } = await openCategories({ entries: [createEntry('2027-01-14 16:00', null)] });

  await press('Edit School');
  await setSwitch('Archived', true);
  await press('Save');
  await press('Today', 'tab');
  await press(/^Stop/);

  expect(store.findRecord('categories', CATEGORY_IDS.school).archived).toBe(true);
  expect(screen.getByRole('button', { name: /^School, 16:00–16:42/ })).toBeOnTheScreen();
});

it('unarchives a category', async () => {
  await openCategories({ categories: [{ ...CATEGORIES[0], archived: true }] });

  await press('Unarchive School');

  expect(await listTileNames()).toEqual(['School']);
});

it('deletes an unused category after confirmation', async () => {
  const { services } = await openCategories();

  await press('Edit Tests');
  await press('Delete category');

  expect(services.dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
  expect(await listTileNames()).not.toContain('Tests');
});

it('disables deleting the last category', async () => {
  await openCategories({ categories: [CATEGORIES[0]] });

  await press('Edit School');

  expect(screen.getByRole('button', { name: 'Delete category' })).toBeDisabled();
});

it('blocks deleting a category that has entries or slots', async () => {
  const timetableSlots = [createSlot(1, '08:00-09:00'), createSlot(2, '08:00-09:00')];
  const { store } = await openCategories({ entries: [SCHOOL_MORNING], timetableSlots });

  await press('Edit School');
  await press('Delete category');

  expect(screen.getByText(/“School” still has 1 entry and 2 timetable slots/)).toBeOnTheScreen();
  expect(store.findRecord('categories', CATEGORY_IDS.school).deleted).toBe(false);
});

it('moves the entries and then deletes the category', async () => {
  await openCategories({ entries: [SCHOOL_MORNING] });
  await press('Edit School');
  await press('Delete category');

  await press('Marking', 'radio');
  await press('Move');

  expect(await listTileNames()).not.toContain('School');
  expect(screen.getByRole('button', { name: /^Marking, 08:00–13:20/ })).toBeOnTheScreen();
});

it('archives instead of a blocked deletion', async () => {
  await openCategories({ entries: [SCHOOL_MORNING] });
  await press('Edit School');
  await press('Delete category');

  await press('Archive it instead');

  expect(screen.getByRole('button', { name: 'Unarchive School' })).toBeOnTheScreen();
});

it('lists 100 categories', async () => {
  await openCategories({ categories: [...CATEGORIES, ...createExtraCategories(94)] });

  expect(screen.getAllByLabelText(/^Edit /)).toHaveLength(100);
});
