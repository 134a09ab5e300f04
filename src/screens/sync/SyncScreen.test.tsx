import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { createFakeBilling } from '../../../dev/billing.fake';
import { createFakeSyncBackend } from '../../../dev/syncBackend.fake';
import { advanceTime, fillField, press, renderApp, setSwitch } from '../../../test/renderApp';
import { createJoinedDevice } from '../../../test/syncDevices';
import { openSyncScreen, renderLinkedApp, runOnOtherDevice } from '../../../test/syncScreens';
import { selectAllRecords } from '../../store/selectors';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }));

const CODE_PATTERN = /^([0-9A-Z]{4}\s){6}[0-9A-Z]{4}$/;

function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

it('acceptance 10: an entry added offline appears on a second device after reconnecting', async () => {
  const { server, transport } = await renderLinkedApp();
  await runOnOtherDevice(async () => transport.condition.setState('offline'));
  await press('Add time');
  await fillField('Start', '14:00');
  await fillField('End', '15:30');
  await fillField('Note', 'Parents’ evening');
  await press('Save');
  expect(screen.getByText(/^Sync has no connection/)).toBeOnTheScreen();

  transport.condition.setState('online');
  await advanceTime(30_000);
  expect(screen.queryByText(/^Sync has no connection/)).not.toBeOnTheScreen();
  await screen.unmount();
  const { storage, keyStore } = await createJoinedDevice(server);
  const services = { billing: createFakeBilling('noStorefront') };
  await renderApp({ storage, keyStore, syncTransport: server, services });

  expect(screen.getByText('Parents’ evening')).toBeOnTheScreen();
});

describe('without an account', () => {
  it('disables the switch and explains why', async () => {
    await renderApp({ syncTransport: createFakeSyncBackend() });

    await openSyncScreen();

    expect(screen.getByRole('switch', { name: 'Sync this device' })).toBeDisabled();
    expect(screen.getByText('Set up sync or enter a code first')).toBeOnTheScreen();
  });

  it('disables the switch in a build without a server', async () => {
    await renderApp();

    await press('Settings', 'tab');

    expect(screen.getByRole('switch', { name: 'Sync' })).toBeDisabled();
    expect(screen.getByText(/^This version has no sync server/)).toBeOnTheScreen();
  });

  it('offers joining but no setup while locked', async () => {
    const services = { billing: createFakeBilling('expired') };
    await renderApp({ syncTransport: createFakeSyncBackend(), services });

    await openSyncScreen();

    expect(getHeading('Needs Afterbell Plus')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Enter a code' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Set up sync' })).not.toBeOnTheScreen();
  });

  it('sends nothing until the user has kept the code', async () => {
    const server = createFakeSyncBackend();
    await renderApp({ syncTransport: server });
    await openSyncScreen();

    await press('Set up sync');
    await press('Close');

    expect(server.dump()).toEqual({});
  });

  it('sets up an account whose copied code another device can join', async () => {
    const server = createFakeSyncBackend();
    const { store } = await renderApp({ syncTransport: server });
    await openSyncScreen();
    await press('Set up sync');
    await press('Copy');

    await press('I have kept the code');

    expect(getHeading('Up to date')).toBeOnTheScreen();
    const code = jest.mocked(setStringAsync).mock.calls[0][0].replaceAll(' ', '');
    const laptop = await runOnOtherDevice(() => createJoinedDevice(server, code));
    expect(selectAllRecords(laptop.store.getState())).toEqual(selectAllRecords(store.getState()));
  });
});

describe('with an account', () => {
  it('hides the code until the user asks for it', async () => {
    await renderLinkedApp();
    await openSyncScreen();
    expect(screen.queryByText(CODE_PATTERN)).not.toBeOnTheScreen();

    await press('Show code');

    expect(screen.getByText('000G 40R4 0M30 E209 185G R38E 1YZ4')).toBeOnTheScreen();
  });

  it('switches off', async () => {
    await renderLinkedApp();
    await openSyncScreen();

    await setSwitch('Sync this device', false);

    expect(getHeading('Switched off')).toBeOnTheScreen();
  });

  it.each([
    ['offline', 'Offline'],
    ['failing', 'Sync is not working'],
    ['overQuota', 'Sync storage is full'],
  ] as const)('displays the condition %s until a retry succeeds', async (condition, title) => {
    const { transport } = await renderLinkedApp();
    transport.condition.setState(condition);
    await press(/^Start Marking/);
    await openSyncScreen();
    expect(getHeading(title)).toBeOnTheScreen();

    transport.condition.setState('online');
    await press('Try again');

    expect(getHeading('Up to date')).toBeOnTheScreen();
  });

  it('changes the code', async () => {
    await renderLinkedApp();
    await openSyncScreen();
    await press(/^Change the code/);

    await press('I have kept the code');

    await press('Show code');
    expect(getHeading('Up to date')).toBeOnTheScreen();
    expect(screen.getByText(CODE_PATTERN)).not.toHaveTextContent(/^000G 40R4/);
  });

  it('deletes the synced data after a confirmation', async () => {
    const { server } = await renderLinkedApp();
    await openSyncScreen();

    await press(/^Delete synced data/);

    expect(getHeading('Not set up')).toBeOnTheScreen();
    expect(Object.values(server.dump())).toMatchObject([
      { retireReason: 'deleted', storedIds: [] },
    ]);
  });

  it('stays linked and displays an error if the deletion fails', async () => {
    const { transport } = await renderLinkedApp();
    await openSyncScreen();
    transport.condition.setState('offline');

    await press(/^Delete synced data/);

    expect(screen.getByRole('alert')).toHaveTextContent(/^There is no connection/);
    expect(screen.getByRole('switch', { name: 'Sync this device' })).toBeChecked();
  });

  it('reports an unreadable row until the notice is dismissed', async () => {
    const { server } = await renderLinkedApp();
    const [token] = Object.keys(server.dump());
    const { cursor, records } = await server.pull(token, { cursor: null });
    const movedRow = { ...records[0], id: records[1].id };

    await runOnOtherDevice(() => server.push(token, { baseCursor: cursor, records: [movedRow] }));

    expect(screen.getByText(/^1 item on the server was damaged/)).toBeOnTheScreen();
    await press('Dismiss');
    expect(screen.queryByText(/^1 item on the server was damaged/)).not.toBeOnTheScreen();
  });

  it('states on the privacy page what the server can see', async () => {
    await renderLinkedApp();
    await press('Settings', 'tab');
    await press(/^General/);

    await press(/^Privacy/);

    expect(screen.getByText('What the server cannot see')).toBeOnTheScreen();
    expect(screen.getByText('What the server stores')).toBeOnTheScreen();
  });

  it('displays on Today that another device changed the code', async () => {
    const { server } = await renderLinkedApp();

    await runOnOtherDevice(async () => {
      const { engine } = await createJoinedDevice(server);
      await engine.changeCode(engine.generateCode());
      await engine.requestSync();
    });

    expect(screen.getByText(/^The sync code was changed on another device/)).toBeOnTheScreen();
  });
});
