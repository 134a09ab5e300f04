import { act, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { createFakeBilling } from '../../../dev/billing.fake';
import { createFakeSyncBackend } from '../../../dev/syncBackend.fake';
import { returnToForeground } from '../../../test/appLifecycle';
import { advanceTime, press, renderApp } from '../../../test/renderApp';

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

async function openSettings(outcome, options = {}) {
  const billing = createFakeBilling(outcome);
  const app = await renderApp({ ...options, services: { billing, ...options.services } });
  await press('Settings', 'tab');
  return { ...app, billing };
}

async function openSheet(outcome, options = {}) {
  const app = await openSettings(outcome, options);
  await press(/^Afterbell Plus/);
  return app;
}

describe('the sheet', () => {
  it('shows the storefront’s prices and the renewal terms', async () => {
    await openSheet('expired');

    expect(screen.getByRole('radio', { name: 'Yearly, €19.99 a year, Save 33%' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Monthly, €2.49 a month' })).not.toBeChecked();
    expect(screen.getByText('Renews at €19.99 a year until you cancel.')).toBeOnTheScreen();
    expect(screen.getByText(/charged to your Test Store account/)).toBeOnTheScreen();
  });

  it('buys the chosen plan', async () => {
    await openSheet('expired');

    await press(/^Monthly/, 'radio');
    await press('Subscribe');

    expect(screen.getByRole('heading', { name: 'You have Afterbell Plus' })).toBeOnTheScreen();
    expect(screen.getByText('Active · Monthly · paid until 13 Feb 2027')).toBeOnTheScreen();
  });

  it.each([
    ['refused', /^The store declined this/],
    ['cancelled', /^Cancelled. Nothing has changed/],
    ['pending', /^Your purchase is waiting for payment or approval/],
  ])('displays the purchase outcome %s and stays locked', async (outcome, expectedMessage) => {
    await openSheet(outcome);

    await press('Subscribe');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  });

  it('unlocks when the storefront confirms a pending purchase', async () => {
    const { billing } = await openSheet('pending');
    await press('Subscribe');

    await act(() => billing.outcome.setState('active'));

    expect(screen.getByText('Your subscription is active.')).toBeOnTheScreen();
  });

  it('starts one purchase on a double tap', async () => {
    const { billing } = await openSheet('expired');
    const purchase = jest.spyOn(billing, 'purchase').mockReturnValue(new Promise(() => {}));

    await press('Subscribe');
    await press('Subscribe');

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it('times out loading the prices after 10 seconds', async () => {
    await openSheet('slow');

    await advanceTime(10_000);

    expect(screen.getByRole('alert')).toHaveTextContent(/^The prices could not be loaded/);
  });

  it('loads the prices on a retry', async () => {
    const { billing } = await openSheet('unreachable');
    await act(() => billing.outcome.setState('expired'));

    await press('Try again');

    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });

  it('confirms a paused subscription on a retry', async () => {
    const { storage } = await renderApp();
    await screen.unmount();
    const { billing } = await openSheet('unreachable', { storage, now: '2027-02-01 08:00' });
    billing.getEntitlement = createFakeBilling('active').getEntitlement;

    await press('Try again');

    expect(screen.getByRole('heading', { name: 'You have Afterbell Plus' })).toBeOnTheScreen();
  });

  it.each([
    ['unreachable', 0],
    ['slow', 10_000],
  ])('displays an error when the retry finds the storefront %s', async (outcome, delayMs) => {
    const { storage } = await renderApp();
    await screen.unmount();
    await openSheet(outcome, { storage, now: '2027-02-01 08:00' });

    await press('Try again');
    await advanceTime(delayMs);

    expect(screen.getByRole('alert')).toHaveTextContent(/^The store could not be reached/);
  });

  it('offers the management page and no purchase for a subscription on hold', async () => {
    await openSheet('suspended');

    expect(screen.getByRole('heading', { name: 'Your subscription is on hold' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Manage subscription' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });

  it('offers nothing on a device without a storefront', async () => {
    await openSheet('noStorefront');

    expect(screen.getByText(/^This device has no app store/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Subscribe|Restore/ })).toBeNull();
  });

  it.each([
    ['without', undefined, 0],
    ['with', createFakeSyncBackend(), 1],
  ])('%s a sync server lists sync accordingly', async (_name, syncTransport, expectedCount) => {
    await openSheet('expired', { syncTransport });

    expect(screen.queryAllByText('The same entries on all your devices')).toHaveLength(
      expectedCount,
    );
  });

  it('navigates to the privacy policy', async () => {
    await openSheet('expired');

    await press('Privacy policy');

    expect(screen.getByRole('heading', { name: /^Privacy/ })).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  it('opens the storefront’s management page', async () => {
    await openSettings('active');

    await press('Manage subscription');

    expect(openURL).toHaveBeenCalledWith('https://example.com/subscriptions');
  });

  it('restores a purchase', async () => {
    const { billing } = await openSettings('expired');
    billing.restore = createFakeBilling('active').restore;

    await press('Restore purchases');

    expect(screen.getByRole('button', { name: /^Afterbell Plus, Active/ })).toBeOnTheScreen();
  });

  it('displays a notice when there is nothing to restore', async () => {
    await openSettings('expired');

    await press('Restore purchases');

    expect(screen.getByText(/^The store has no active subscription/)).toBeOnTheScreen();
  });

  it('removes that notice when a subscription becomes active', async () => {
    const { billing } = await openSettings('expired');
    await press('Restore purchases');

    await act(() => billing.outcome.setState('active'));

    expect(screen.queryByText(/^The store has no active subscription/)).toBeNull();
  });

  it('removes a restore’s error when Settings loses focus', async () => {
    await openSettings('unreachable');
    await press('Restore purchases');

    await press('Today', 'tab');
    await press('Settings', 'tab');

    expect(screen.queryByText(/^The store could not be reached/)).toBeNull();
  });

  it('displays that a restored subscription is on hold', async () => {
    await openSettings('suspended');

    await press('Restore purchases');

    expect(screen.getByText(/^Your subscription is on hold. Resume it/)).toBeOnTheScreen();
  });

  it.each([
    ['2027-01-21 16:42', /^Afterbell Plus, Active/],
    ['2027-01-21 16:43', /^Afterbell Plus, Could not be confirmed/],
  ])(
    'without a billing response since 14 January 16:42, at %s shows %s',
    async (now, expectedName) => {
      const { storage } = await renderApp();
      await screen.unmount();

      await openSettings('unreachable', { storage, now });

      expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
    },
  );
});

describe('the entitlement check', () => {
  it('does not delay the first screen', async () => {
    await renderApp({ services: { billing: createFakeBilling('slow') } });

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it('runs again on return to the foreground', async () => {
    const { billing } = await openSettings('active');
    billing.getEntitlement = createFakeBilling('expired').getEntitlement;

    await returnToForeground();

    expect(
      screen.getByRole('button', { name: 'Afterbell Plus, Not subscribed' }),
    ).toBeOnTheScreen();
  });
});
