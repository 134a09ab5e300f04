import { screen } from '@testing-library/react-native';
import { press } from '../../../test/renderApp';
import { renderLinkedApp, runOnOtherDevice } from '../../../test/syncScreens';

it('keeps the notice about missed days while sync has no connection', async () => {
  const { transport } = await renderLinkedApp();
  await runOnOtherDevice(async () => transport.condition.setState('offline'));

  await press('Start Marking');

  expect(screen.getByText(/^Sync has no connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /days without hours/ })).toBeOnTheScreen();
});
