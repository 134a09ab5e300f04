import { screen } from '@testing-library/react-native';
import { createFakeBilling } from '../../../dev/billing.fake';
import { createMemoryStorage } from '../../../test/memoryStorage';
import { createEntry, createSchedule } from '../../../test/records';
import { advanceTime, fillField, press, renderApp } from '../../../test/renderApp';
import { createEntries, getRecordsByKey, launchDevice } from '../../../test/syncDevices';
import { createServerWithAccount, openSyncScreen } from '../../../test/syncScreens';
import { OfflineError } from '../../sync/transport';

const TYPED_CODE = 'ooog 40r4-0m30 e209 l85g r38e 1yz4';
const PHONE_ENTRY = createEntry('2027-01-14 08:00', '09:00', { note: 'From the phone' });

function createDesktopServices() {
  return { billing: createFakeBilling('noStorefront') };
}

async function submitCode(text: string): Promise<void> {
  await fillField('Sync code', text);
  await press('Continue');
}

async function openFromFirstScreen() {
  const { server } = await createServerWithAccount({ entries: [PHONE_ENTRY] });
  const storage = createMemoryStorage();
  await renderApp({ storage, syncTransport: server, services: createDesktopServices() });
  await press('I already use Afterbell');
}

it('joins from the first screen and skips onboarding', async () => {
  await openFromFirstScreen();

  await submitCode(TYPED_CODE);

  expect(screen.getByText('From the phone')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start tracking' })).not.toBeOnTheScreen();
});

it.each([
  ['000G 40R4', /you have typed 8 of 28/],
  ['000G 40R4 0M30 E209 185G R38E 1YZ5', /^There is a typing mistake/],
  ['0000 0000 0000 0000 0000 0000 00VM', /^Nothing is synced under this code/],
])('keeps the text %s and displays its error', async (text, expectedError) => {
  await openFromFirstScreen();

  await submitCode(text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  expect(screen.getByLabelText('Sync code')).toHaveDisplayValue(text);
});

it('displays the download instead of missed days after a restart, until it ends', async () => {
  const { server, phone } = await createServerWithAccount({ entries: createEntries(600) });
  const { storage, keyStore, engine, transport } = await launchDevice(server);
  const pull = jest.spyOn(transport, 'pull').mockImplementation(async (token, request) => {
    if (request.cursor !== null) throw new OfflineError();
    return server.pull(token, request);
  });
  await engine.joinAccount(phone.engine.status.getState().code!);
  await engine.requestSync();

  await renderApp({ storage, keyStore, syncTransport: transport });
  await advanceTime(100);
  expect(screen.getByRole('progressbar', { name: /still arriving/ })).toBeOnTheScreen();
  expect(screen.queryByText(/days without hours/)).not.toBeOnTheScreen();

  pull.mockRestore();
  await advanceTime(2000);
  expect(screen.queryByRole('progressbar', { name: /still arriving/ })).not.toBeOnTheScreen();
  expect(screen.getByText(/days without hours/)).toBeOnTheScreen();
});

describe('with records of its own', () => {
  async function openPreview() {
    const { server, phone } = await createServerWithAccount({
      workSchedules: [createSchedule({ validFromDate: '2026-01-05', targetWeeklyMinutes: 1200 })],
      entries: [createEntry('2026-01-05 08:00', '09:00'), PHONE_ENTRY],
    });
    const { store } = await renderApp({
      syncTransport: server,
      records: {
        workSchedules: [createSchedule({ validFromDate: '2026-12-07', targetWeeklyMinutes: 1680 })],
        entries: [createEntry('2026-12-07 08:00', '09:00', { id: 'own' })],
      },
    });
    await openSyncScreen();
    await press('Enter a code');
    await submitCode(TYPED_CODE);
    return { server, phone, store };
  }

  it('displays what is merged and uploaded, before anything is', async () => {
    const { phone, store } = await openPreview();
    await phone.engine.requestSync();

    expect(screen.getByText(/^2 new/)).toBeOnTheScreen();
    expect(screen.getByText('What is uploaded to your other devices')).toBeOnTheScreen();
    expect(screen.getByText(/^1 new/)).toBeOnTheScreen();
    expect(store.findRecord('entries', PHONE_ENTRY.id)).toBeUndefined();
    expect(phone.store.findRecord('entries', 'own')).toBeUndefined();
  });

  it.each([
    [/^20:00/, [1200]],
    [/^28:00/, [1200, 1680]],
  ])('applies the working time %s on both devices', async (choice, expectedMinutes) => {
    const { phone, store } = await openPreview();
    await press(choice, 'radio');

    await press('Merge and link');

    await phone.engine.requestSync();
    const { workSchedules } = phone.store.getState();
    expect(workSchedules.map((item) => item.targetWeeklyMinutes).sort()).toEqual(expectedMinutes);
    expect(getRecordsByKey(phone)).toEqual(getRecordsByKey({ store }));
    expect(screen.getByRole('heading', { name: 'Up to date' })).toBeOnTheScreen();
  });
});

it('leads from the subscription sheet to Plus on a device without a storefront', async () => {
  const { server } = await createServerWithAccount();
  await renderApp({ syncTransport: server, services: createDesktopServices() });
  await press('Settings', 'tab');
  await press(/^Afterbell Plus/);

  await press('Link to my phone');
  await submitCode(TYPED_CODE);
  await press('Merge and link');

  expect(screen.getByRole('heading', { name: 'You have Afterbell Plus' })).toBeOnTheScreen();
  expect(screen.getByText('Active · From a linked device · Yearly')).toBeOnTheScreen();
});
