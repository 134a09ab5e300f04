import { screen } from '@testing-library/react-native';
import { createFakeBilling } from '../../../dev/billing.fake';
import { createEntry } from '../../../test/records';
import { fillField, press, renderApp } from '../../../test/renderApp';
import { setUpSortableList } from '../../../test/sortableList';

const MORNING_AT_SCHOOL = { entries: [createEntry('2027-01-14 08:00', '13:20')] };

function renderUnsubscribed(records = {}) {
  return renderApp({ records, services: { billing: createFakeBilling('expired') } });
}

async function openExport() {
  await press('Reports', 'tab');
  await press('Export');
}

describe('without an entitlement', () => {
  it('starts a timer and schedules its reminder', async () => {
    const { services } = await renderUnsubscribed();

    await press('Start Marking');

    expect(screen.getByRole('button', { name: 'Stop Marking' })).toBeOnTheScreen();
    expect(services.notifications.scheduleReminder).toHaveBeenCalled();
  });

  it('edits an entry and shows it on Week', async () => {
    await renderUnsubscribed(MORNING_AT_SCHOOL);
    await press(/^School, 08:00/);

    await fillField('End', '14:00');
    await press('Save');
    await press('Week', 'tab');

    expect(screen.getByLabelText('Recorded, 6 hours')).toBeOnTheScreen();
  });

  it('adds an absence', async () => {
    await renderUnsubscribed();
    await press('Week', 'tab');
    await press(/^Wednesday,? 13 January/);

    await press('Add absence');
    await press('Leave', 'radio');
    await press('Save');
    await press('Back');

    expect(screen.getByLabelText('Planned, 32 hours')).toBeOnTheScreen();
  });

  it('adds a category', async () => {
    setUpSortableList();
    await renderUnsubscribed();
    await press('Settings', 'tab');
    await press('Categories');

    await press('Add category');
    await fillField('Name', 'Choir');
    await press('Save');
    await press('Today', 'tab');

    expect(screen.getByRole('button', { name: 'Start Choir' })).toBeOnTheScreen();
  });

  it('adds a timetable slot', async () => {
    await renderUnsubscribed();
    await press('Settings', 'tab');
    await press('Timetable');

    await press('Add your first slot');
    await press('Save');

    expect(screen.getByRole('button', { name: /^School, Monday, 08:00/ })).toBeOnTheScreen();
  });

  it('reports on a custom range with both charts and the weekly table', async () => {
    await renderUnsubscribed(MORNING_AT_SCHOOL);
    await press('Reports', 'tab');

    await press('Custom', 'radio');
    await fillField('From', '2026-11-02');

    expect(screen.getByRole('heading', { name: 'Hours per week' })).toBeOnTheScreen();
    expect(screen.getByLabelText('School, 5 hours 20 minutes, 100%')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Weekly details' })).toBeOnTheScreen();
  });

  it('exports CSV', async () => {
    const { services } = await renderUnsubscribed(MORNING_AT_SCHOOL);
    await openExport();

    await press('CSV', 'radio');
    await press('Export CSV');

    const [{ text }] = services.files.shareTextFile.mock.lastCall;
    expect(text).toContain('2027-01-14,08:00,13:20,320,School');
  });

  it('backs up, and restores on another device', async () => {
    const oldDevice = await renderUnsubscribed(MORNING_AT_SCHOOL);
    await press('Settings', 'tab');
    await press('Backup and import');
    await press(/^Back up now/);
    const [{ fileName, text }] = oldDevice.services.files.shareTextFile.mock.lastCall;
    await screen.unmount();
    const newDevice = await renderUnsubscribed();
    newDevice.services.files.pickTextFile.mockResolvedValue({ status: 'picked', fileName, text });

    await press('Settings', 'tab');
    await press('Backup and import');
    await press('Restore from a backup');
    await press('Choose backup file');
    await press('Restore');
    await press('Today', 'tab');

    expect(screen.getByRole('button', { name: /^School, 08:00–13:20/ })).toBeOnTheScreen();
  });
});
