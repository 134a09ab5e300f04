import { createBudget } from '../../../test/budgets';
import { parseCsv } from '../../../test/imports';
import { CATEGORY_IDS, createEntry, createSchedule } from '../../../test/records';
import { createSeededStore, loadStore } from '../../../test/stores';
import { listImports } from '../../domain/imports/importHistory';
import { planImport } from '../../domain/imports/importPlan';
import { omitDeleted } from '../../domain/records/records';
import { listAllEntries } from '../entryIndex';
import { selectAllRecords } from '../selectors';
import { deleteEntry, saveEntry } from './entryActions';
import { importEntries, undoImport } from './importActions';
import { saveSchedule } from './settingsActions';

const CSV_TEXT = [
  'Date,Start,End,Hours,Category,Note,Class',
  '2026-06-16,8:00,9:30,,Class trip,Museum,7a',
  '2026-06-17,,,1,Marking,,',
  '2026-06-17,,,1,Marking,,',
].join('\n');

const listEntries = (store) => omitDeleted(listAllEntries(store.getState().entries));
const listCategoryNames = (store) =>
  store
    .getState()
    .categories.map(({ name }) => name)
    .slice(6);
const listStartDates = (store) =>
  store
    .getState()
    .workSchedules.map((item) => item.validFromDate)
    .sort();

async function importText(
  store,
  { text = CSV_TEXT, trackingStartDate = null } = {},
): Promise<string> {
  const { entries, categories, imports } = store.getState();
  const plan = planImport({
    rows: parseCsv(text).rows,
    entries: listAllEntries(entries),
    categories,
    imports,
    includesRecordedDates: false,
  });
  const id = store.createId();
  await importEntries(store, {
    id,
    fileName: 'summer.csv',
    plan,
    colours: ['#C92A2A'],
    trackingStartDate,
  });
  return id;
}

async function exchangeRecords(first, second): Promise<void> {
  await first.mergeRecords(selectAllRecords(second.getState()));
  await second.mergeRecords(selectAllRecords(first.getState()));
}

it('stores the entries and a new category that has no tile', async () => {
  const { store, storage } = await createSeededStore();

  await importText(store);

  const relaunched = await loadStore(storage);
  const category = relaunched.getState().categories[6];
  expect(category).toMatchObject({ name: 'Class trip', quickStart: false });
  expect(listEntries(relaunched)).toMatchObject([
    { categoryId: category.id, note: 'Museum', className: '7a', source: 'import', place: 'school' },
    { categoryId: CATEGORY_IDS.marking, hasNoClockTimes: true, place: 'home' },
    { categoryId: CATEGORY_IDS.marking, hasNoClockTimes: true },
  ]);
});

it('undoes the entries, the category and the tracking start after a relaunch', async () => {
  const ownEntry = createEntry('2026-06-16 12:00', '13:00');
  const { store, storage } = await createSeededStore({ entries: [ownEntry] });
  const id = await importText(store, { trackingStartDate: '2026-06-16' });
  expect(listStartDates(store)).toEqual(['2026-06-16']);
  const relaunched = await loadStore(storage);

  await undoImport(relaunched, id);

  expect(listEntries(relaunched)).toEqual([ownEntry]);
  expect(listCategoryNames(relaunched)).toEqual([]);
  expect(listStartDates(relaunched)).toEqual(['2026-07-27']);
  expect(JSON.stringify(selectAllRecords(relaunched.getState()))).not.toMatch(
    /Museum|"7a"|summer|trip/,
  );
});

describe('a row that matches a stored entry', () => {
  const text = 'Date,Start,End,Note\n2026-06-16,8:00,9:30,Museum';

  async function importNote() {
    const entry = createEntry('2026-06-16 08:00', '09:30', { note: 'Bus' });
    const { store, storage } = await createSeededStore({ entries: [entry] });
    const id = await importText(store, { text });
    return { id, store: await loadStore(storage) };
  }

  it('adds its note once', async () => {
    const { store } = await importNote();

    await importText(store, { text });

    expect(listEntries(store)).toMatchObject([{ note: 'Bus · Museum', source: 'timer' }]);
    expect(listImports(store.getState().imports, listEntries(store))).toMatchObject([
      { entryCount: 0, noteCount: 1 },
    ]);
  });

  it('loses its note on undo, and the entry stays', async () => {
    const { id, store } = await importNote();

    await undoImport(store, id);

    expect(listEntries(store)).toMatchObject([{ note: 'Bus' }]);
  });

  it('leaves no hash of its note in the tombstone of the entry', async () => {
    const { store } = await importNote();

    await deleteEntry(store, listEntries(store)[0]);

    expect(JSON.stringify(selectAllRecords(store.getState()).entries)).not.toContain('hash');
  });

  it('adds its note to an entry that was imported again after an undo', async () => {
    const { store } = await createSeededStore();
    const textWithoutNote = text.replace('Museum', '');
    await undoImport(store, await importText(store, { text: textWithoutNote }));
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);
    await importText(store, { text: textWithoutNote });
    clock.mockRestore();

    await importText(store, { text });

    expect(listEntries(store)).toMatchObject([{ note: 'Museum' }]);
  });

  it('adds its note to an imported entry again after an undo', async () => {
    const { store } = await createSeededStore();
    await importText(store, { text: text.replace('Museum', '') });
    await undoImport(store, await importText(store, { text }));

    await importText(store, { text });

    expect(listEntries(store)).toMatchObject([{ note: 'Museum' }]);
  });

  it.each([
    ['edit', { note: 'Train' }, [{ note: 'Train' }]],
    ['deletion', { deleted: true }, []],
  ])('does not override an earlier %s on an unsynced device', async (_name, change, expected) => {
    const entry = createEntry('2026-06-16 08:00', '09:30', { note: 'Bus' });
    const { store: phone } = await createSeededStore({ entries: [entry] });
    const { store: laptop } = await createSeededStore({ entries: [entry] });
    await phone.mergeRecords({ entries: [{ ...entry, ...change, updatedAt: Date.now() - 1000 }] });
    await importText(laptop, { text });

    await exchangeRecords(phone, laptop);

    expect(listEntries(laptop)).toMatchObject(expected);
  });
});

it('keeps a created category that another entry uses', async () => {
  const { store } = await createSeededStore();
  const id = await importText(store);
  await saveEntry(
    store,
    createEntry('2026-09-01 08:00', '09:00', { categoryId: store.getState().categories[6].id }),
  );

  await undoImport(store, id);

  expect(listCategoryNames(store)).toEqual(['Class trip']);
});

it('keeps a created category that a budget names', async () => {
  const { store } = await createSeededStore();
  const id = await importText(store);
  await store.saveRecords({
    budgets: [createBudget({ categoryIds: [store.getState().categories[6].id] })],
  });

  await undoImport(store, id);

  expect(listCategoryNames(store)).toEqual(['Class trip']);
});

it('keeps the tracking start if restoring it would delete a later schedule', async () => {
  const { store } = await createSeededStore();
  const id = await importText(store, { trackingStartDate: '2026-06-16' });
  await saveSchedule(store, createSchedule({ validFromDate: '2026-07-01' }));

  await undoImport(store, id);

  expect(listStartDates(store)).toEqual(['2026-06-16', '2026-07-01']);
});

it('restores the first tracking start when two imports are undone oldest first', async () => {
  const { store } = await createSeededStore();
  const firstId = await importText(store, { trackingStartDate: '2026-06-16' });
  const secondId = await importText(store, {
    text: 'Date,Hours\n2026-05-04,1',
    trackingStartDate: '2026-05-04',
  });

  await undoImport(store, firstId);
  await undoImport(store, secondId);

  expect(listStartDates(store)).toEqual(['2026-07-27']);
});

it('imports an undone file again', async () => {
  const { store } = await createSeededStore();
  await undoImport(store, await importText(store));

  await importText(store);

  expect(listEntries(store)).toHaveLength(3);
  expect(listCategoryNames(store)).toEqual(['Class trip']);
});

describe('on two devices', () => {
  beforeEach(() =>
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setTimeout', 'setImmediate', 'queueMicrotask'] }),
  );
  afterEach(() => jest.useRealTimers());

  async function importOnBoth() {
    const workSchedules = [createSchedule()];
    const { store: phone } = await createSeededStore({ workSchedules });
    const { store: laptop } = await createSeededStore({ workSchedules });
    await importText(phone);
    jest.setSystemTime(Date.now() + 60_000);
    await importText(laptop);
    await exchangeRecords(phone, laptop);
    return { phone, laptop, imports: listImports(phone.getState().imports, listEntries(phone)) };
  }

  it('adds the entries, the category and the import once', async () => {
    const { phone, imports } = await importOnBoth();

    expect(listEntries(phone)).toHaveLength(3);
    expect(listCategoryNames(phone)).toEqual(['Class trip']);
    expect(imports).toMatchObject([{ entryCount: 3 }]);
  });

  it('undoes the import on both from either one', async () => {
    const { phone, laptop, imports } = await importOnBoth();

    await undoImport(phone, imports[0].record.id);
    await exchangeRecords(laptop, phone);

    expect(listEntries(laptop)).toEqual([]);
    expect(listCategoryNames(laptop)).toEqual([]);
  });
});

it('keeps an edit and a deletion when an unsynced device imports the same file later', async () => {
  jest.useFakeTimers();
  const [{ store: first }, { store: second }] = [
    await createSeededStore(),
    await createSeededStore(),
  ];
  await importText(first);
  const [trip, marking] = listEntries(first);
  await saveEntry(first, { ...trip, note: 'Zoo' });
  await deleteEntry(first, marking);
  jest.advanceTimersByTime(60_000);
  await importText(second);

  await exchangeRecords(first, second);

  expect(
    listEntries(second)
      .map(({ note }) => note)
      .sort(),
  ).toEqual(['', 'Zoo']);
});
