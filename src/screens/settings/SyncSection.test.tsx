import { screen } from '@testing-library/react-native';
import { createFakeBilling } from '../../../dev/billing.fake';
import { createFakeSyncClient } from '../../../dev/syncClient.fake';
import { createFakeSyncServer } from '../../../dev/syncServer.fake';
import { returnToForeground } from '../../../test/appLifecycle';
import { CATEGORIES, createEntry } from '../../../test/records';
import { press, renderApp, setSwitch } from '../../../test/renderApp';
import { listServerEntries } from '../../../test/syncDevices';

const entry = createEntry('2027-01-14 08:00', '09:00');

async function openSettings(services) {
  await renderApp({ services, records: { entries: [entry] } });
  await press('Settings', 'tab');
}

async function enableSync(condition) {
  const server = createFakeSyncServer();
  const syncClient = createFakeSyncClient(condition, server);
  await openSettings({ syncClient });
  await setSwitch('Sync', true);
  return { server, syncClient };
}

describe.each([
  ['a sync client', null, /^Not available in this version/],
  ['a cloud account', createFakeSyncClient('noAccount'), /^Sign in to your cloud account/],
])('without %s', (_name, syncClient, expectedText) => {
  it('disables the switch', async () => {
    await openSettings({ syncClient });

    expect(screen.getByRole('switch', { name: 'Sync' })).toBeDisabled();
  });

  it('displays the reason', async () => {
    await openSettings({ syncClient });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

it('navigates to the subscription without an entitlement', async () => {
  await openSettings({ syncClient: createFakeSyncClient(), billing: createFakeBilling('expired') });

  await press(/^Sync/);

  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
});

it('pushes the existing entries when sync is enabled', async () => {
  const { server } = await enableSync('online');

  expect(listServerEntries(server)).toEqual([entry]);
});

it('displays "Up to date" after a successful sync', async () => {
  await enableSync('online');

  expect(screen.getByText('Up to date')).toBeOnTheScreen();
});

it('shows a failure on Today', async () => {
  await enableSync('failing');

  await press('Today', 'tab');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Sync did not work/);
});

it('keeps the local entries when sync fails', async () => {
  await enableSync('failing');

  await press('Today', 'tab');

  expect(screen.getByRole('button', { name: /^School, 08:00/ })).toBeOnTheScreen();
});

it('removes the banner after a retry that succeeds', async () => {
  const { syncClient } = await enableSync('failing');
  syncClient.condition.setState('online');

  await press('Try again');

  expect(screen.queryByRole('alert')).toBeNull();
});

describe('with a category that was deleted on another device', () => {
  beforeEach(async () => {
    const { server } = await enableSync('online');
    await press('Today', 'tab');
    server.storeChanges({ categories: [{ ...CATEGORIES[0], deleted: true, updatedAt: 2 }] });
  });

  it('pulls the deletion on return to the foreground', async () => {
    const schoolButtonCount = screen.getAllByRole('button', { name: /School/ }).length;

    await returnToForeground();

    expect(screen.getAllByRole('button', { name: /School/ })).toHaveLength(schoolButtonCount - 1);
  });

  it('keeps the entry of that category after the pull', async () => {
    await returnToForeground();

    expect(screen.getByRole('button', { name: /^School, 08:00/ })).toBeOnTheScreen();
  });
});
