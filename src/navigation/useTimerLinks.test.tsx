import { act, screen } from '@testing-library/react-native';
import { createFakeBilling, type FakeBilling } from '../../dev/billing.fake';
import { createMemoryStorage } from '../../test/memoryStorage';
import { CATEGORIES, CATEGORY_IDS, createEntry, parseTimestamp } from '../../test/records';
import { advanceTime, press, renderApp } from '../../test/renderApp';
import { createSeededStore } from '../../test/stores';
import { describeEntries, grantEntitlement } from '../../test/timerCommands';
import { enqueueLink } from '../surfaces/linkInbox';

const START_MARKING_LINK = `afterbell://start/${CATEGORY_IDS.marking}`;
const records = { entries: [createEntry('2027-01-14 08:00', null)] };

async function openLink(url: string): Promise<void> {
  await act(async () => enqueueLink(url));
  await advanceTime(0);
}

it('switches the timer, returns to Today and displays a toast', async () => {
  const { store } = await renderApp({ records });
  await press('Week', 'tab');

  await openLink(START_MARKING_LINK);

  expect(describeEntries(store)).toEqual(['School 08:00–16:42', 'Marking 16:42–']);
  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(screen.getByText('Switched to Marking')).toBeOnTheScreen();
});

it.each([START_MARKING_LINK, 'afterbell://stop'])('undoes %s', async (url) => {
  const { store } = await renderApp({ records });
  await openLink(url);

  await press('Undo');

  expect(describeEntries(store)).toEqual(['School 08:00–']);
});

it('handles a link that arrived before the first screen', async () => {
  enqueueLink('afterbell://stop');

  const { store } = await renderApp({ records });

  expect(describeEntries(store)).toEqual(['School 08:00–16:42']);
  expect(screen.getByText('School stopped')).toBeOnTheScreen();
});

it.each([
  ['afterbell://today', 'Today’s total: 8 hours 42 minutes'],
  ['afterbell://start/missing', 'That category was not found. Nothing was changed.'],
  [`afterbell://start/${CATEGORY_IDS.tests}`, 'Tests is archived. Nothing was changed.'],
  ['afterbell://start/school', 'School is already running'],
  ['afterbell://stop/older-entry', 'That timer has already stopped. Nothing was changed.'],
  ['afterbell://erase', 'Afterbell does not know this link. Nothing was changed.'],
])('displays a message for %s and changes nothing', async (url, message) => {
  const categories = CATEGORIES.map((category) => ({
    ...category,
    archived: category.id === CATEGORY_IDS.tests,
  }));
  const { store } = await renderApp({ records: { ...records, categories } });

  await openLink(url);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(describeEntries(store)).toEqual(['School 08:00–']);
});

it('displays a message when there is no timer to stop', async () => {
  await renderApp();

  await openLink('afterbell://stop');

  expect(screen.getByText('No timer is running')).toBeOnTheScreen();
});

it('opens the editor after it stops a forgotten timer', async () => {
  await renderApp({ records, now: '2027-01-14 21:00' });

  await openLink('afterbell://stop');

  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

it('stays on onboarding in a fresh install', async () => {
  const { store } = await renderApp({ storage: createMemoryStorage() });

  await openLink(START_MARKING_LINK);

  expect(screen.getByRole('button', { name: 'Start tracking' })).toBeOnTheScreen();
  expect(describeEntries(store)).toEqual([]);
});

describe('a start that launches the app 8 days after the last entitlement check', () => {
  async function launchWithLink(billing: FakeBilling) {
    jest.useFakeTimers({ now: parseTimestamp('2027-01-06 16:00') });
    const { store, storage } = await createSeededStore();
    await grantEntitlement(store);
    enqueueLink(START_MARKING_LINK);
    return renderApp({ storage, services: { billing } });
  }

  it('starts the timer once the storefront has confirmed the subscription', async () => {
    const { store } = await launchWithLink(createFakeBilling('active'));

    expect(describeEntries(store)).toEqual(['Marking 16:42–']);
  });

  it('is rejected when the storefront is unreachable', async () => {
    const { store } = await launchWithLink(createFakeBilling('unreachable'));

    expect(describeEntries(store)).toEqual([]);
    expect(screen.getByRole('button', { name: 'See Afterbell Plus' })).toBeOnTheScreen();
  });
});

describe('without an entitlement', () => {
  const renderLockedApp = () =>
    renderApp({ records, services: { billing: createFakeBilling('expired') } });

  it('rejects a start and offers the subscription', async () => {
    const { store } = await renderLockedApp();

    await openLink(START_MARKING_LINK);

    expect(describeEntries(store)).toEqual(['School 08:00–']);
    expect(screen.getByRole('button', { name: 'See Afterbell Plus' })).toBeOnTheScreen();
  });

  it('stops the timer', async () => {
    const { store } = await renderLockedApp();

    await openLink('afterbell://stop');

    expect(describeEntries(store)).toEqual(['School 08:00–16:42']);
  });

  it('opens Quick access above Settings from a locked widget', async () => {
    await renderLockedApp();

    await openLink('afterbell://quick-access');
    expect(screen.getByText('Timers without opening the app')).toBeOnTheScreen();

    await press('Back');
    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});
