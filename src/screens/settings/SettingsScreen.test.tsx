import { screen } from '@testing-library/react-native';
import { parseValidBackup } from '../../../test/backups';
import { createEntry, createSchedule } from '../../../test/records';
import { advanceTime, fillField, press, renderApp } from '../../../test/renderApp';
import { listEffectiveSchedules } from '../../domain/schedules/workSchedule';
import type { AppStore, RecordChanges } from '../../store/appStore';
import { selectSettings } from '../../store/selectors';

async function openPage(rowName: string | RegExp, records?: RecordChanges) {
  const app = await renderApp({ records });
  await press('Settings', 'tab');
  await press(rowName);
  app.storage.writtenKeys.length = 0;
  return app;
}

async function pickDate(label: string, date: string): Promise<void> {
  await fillField(label, date);
  await advanceTime(0);
}

function listScheduleDates(store: AppStore): string[] {
  return listEffectiveSchedules(store.getState().workSchedules).map((item) => item.validFromDate);
}

describe('tracking start', () => {
  const workSchedules = [createSchedule(), createSchedule({ validFromDate: '2026-11-02' })];

  it('displays the effect, and moves only after confirmation', async () => {
    const { store } = await openPage(/^Working time/, { workSchedules });

    await pickDate('Tracking start', '2026-11-01');
    expect(screen.getByText(/changes from −984:00 to −424:00/)).toBeOnTheScreen();
    expect(listScheduleDates(store)).toEqual(['2026-07-27', '2026-11-02']);

    await press('Move the start');
    expect(listScheduleDates(store)).toEqual(['2026-11-01', '2026-11-02']);
  });

  it('restores a deleted schedule on Undo', async () => {
    const { store } = await openPage(/^Working time/, { workSchedules });
    await pickDate('Tracking start', '2026-12-01');
    await press('Delete and move the start');

    await press('Undo');

    expect(listScheduleDates(store)).toEqual(['2026-07-27', '2026-11-02']);
  });

  it('prompts before it deletes a schedule', async () => {
    const { storage } = await openPage(/^Working time/, { workSchedules });

    await pickDate('Tracking start', '2026-11-02');

    expect(screen.getByText(/deletes the working time that ends before then/)).toBeOnTheScreen();
    expect(storage.writtenKeys).toEqual([]);
  });

  it('deletes the ended schedule after confirmation', async () => {
    const { store } = await openPage(/^Working time/, { workSchedules });
    await pickDate('Tracking start', '2026-12-01');

    await press('Delete and move the start');

    expect(listScheduleDates(store)).toEqual(['2026-12-01']);
  });

  it('shows the stored date again after Cancel', async () => {
    await openPage(/^Working time/, { workSchedules });
    await pickDate('Tracking start', '2026-12-01');

    await press('Cancel');

    expect(screen.getByLabelText('Tracking start')).toHaveDisplayValue('2026-07-27');
  });
});

it('saves the school year’s first day', async () => {
  const { store } = await openPage(/^Working time/);

  await pickDate('School year starts', '2026-09-01');

  expect(selectSettings(store.getState()).schoolYearStart).toBe('09-01');
});

it('rejects 29 February as the school year’s first day', async () => {
  const { storage } = await openPage(/^Working time/);

  await pickDate('School year starts', '2028-02-29');

  expect(screen.getByRole('alert')).toHaveTextContent(/29 February is not in every year/);
  expect(storage.writtenKeys).toEqual([]);
});

it('switches to the dark appearance', async () => {
  await openPage(/^General/);

  await press('Dark', 'radio');

  expect(screen.getByRole('heading', { name: 'General' })).toHaveStyle({ color: '#FFFFFF' });
});

it('shares a backup with the records and without the entitlement', async () => {
  const entry = createEntry('2027-01-11 08:00', '13:00');
  const { services } = await openPage('Backup and import', { entries: [entry] });

  await press(/^Back up now/);

  const [[file]] = jest.mocked(services.files.shareTextFile).mock.calls;
  expect(file.fileName).toBe('afterbell-backup-2027-01-14.json');
  expect(parseValidBackup(file.text).records.entries).toEqual([entry]);
  expect(file.text).not.toContain('entitlement');
});

it('does not claim that a backup exists after the share sheet, which may have been cancelled', async () => {
  await openPage('Backup and import');

  await press('Back up now, No backup yet');

  expect(
    screen.getByText('Last started on 14 Jan 2027. It counts only if you saved or sent the file.'),
  ).toBeOnTheScreen();
});

it('does not count a failed backup', async () => {
  const { services } = await openPage('Backup and import');
  jest.mocked(services.files.shareTextFile).mockRejectedValue(new Error('No space left'));

  await press(/^Back up now/);

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be created/);
  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

it('credits the source of the public holiday data', async () => {
  await openPage(/^General/);

  await press('Licences');

  expect(screen.getByRole('link', { name: /date-holidays.*Wikipedia/ })).toBeOnTheScreen();
});
