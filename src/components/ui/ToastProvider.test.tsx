import { act, screen } from '@testing-library/react-native';
import { createEntry } from '../../../test/records';
import { advanceTime, press, renderApp } from '../../../test/renderApp';
import { TOAST_DURATION_MS } from './ToastProvider';

it('displays a toast that is still pending when the previous one expires', async () => {
  await renderApp({ records: { entries: [createEntry('2027-01-14 15:00', null)] } });
  await press('Start Marking');
  await advanceTime(TOAST_DURATION_MS - 1);

  // `act` defers the render until after the timeout.
  await act(() => press('Start Tests').then(() => advanceTime(1)));

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});
