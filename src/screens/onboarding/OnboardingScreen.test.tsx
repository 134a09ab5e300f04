import { screen } from '@testing-library/react-native';
import { createMemoryStorage } from '../../../test/memoryStorage';
import { advanceTime, fillField, press, renderApp, setSwitch } from '../../../test/renderApp';

function renderFreshInstall(options = {}) {
  return renderApp({ storage: createMemoryStorage(), ...options });
}

it('acceptance 1: starts a timer whose minutes add to today’s total', async () => {
  await renderFreshInstall();
  await press('Start tracking');

  await press('Start Lesson preparation');
  await advanceTime(2 * 60_000);

  expect(screen.getByText('0:02:00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Today, 2 minutes, of 8 hours' })).toBeOnTheScreen();
});

it('acceptance 6: plans 32:48 for 20 of 25 lessons at 41 hours', async () => {
  await renderFreshInstall();
  await press(/^Teaching load/, 'radio');
  await fillField('Your lessons per week', '20');
  await fillField('Full load in lessons', '25');
  await fillField('Full-time hours', '41');

  await press('Start tracking');
  await press('Week', 'tab');

  expect(screen.getByLabelText('Planned, 32 hours 48 minutes')).toHaveTextContent(/32:48/);
});

it('shows the weekly plan while the user types', async () => {
  await renderFreshInstall();

  await fillField('Hours per week', '38,5');

  expect(screen.getByText('Your plan: 38:30 a week')).toBeOnTheScreen();
});

it('spreads typed annual hours over the school days', async () => {
  await renderFreshInstall();

  await setSwitch('My contract counts hours per year', true);
  await press('Type them in', 'radio');
  await fillField('Hours per year', '1,265');
  await fillField('School days', '195');
  expect(screen.getByText('Your plan: 32:26 a school week')).toBeOnTheScreen();
  await press('Start tracking');

  await press('Week', 'tab');
  expect(screen.getByLabelText('Planned, 32 hours 26 minutes')).toBeOnTheScreen();
});

it('calculates the annual hours from weekly hours and leave', async () => {
  await renderFreshInstall();

  await setSwitch('My contract counts hours per year', true);
  await fillField('Hours per week', '41');
  await fillField('Public holidays', '7');
  await fillField('School days', '193');

  expect(screen.getByText(/= 1828:36 a year$/)).toBeOnTheScreen();
  expect(screen.getByText('Your plan: 47:22 a school week')).toBeOnTheScreen();
});

it('blocks the start while the hours are invalid', async () => {
  await renderFreshInstall();

  await fillField('Hours per week', '38:75');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter up to 168 hours/);
  expect(screen.getByRole('button', { name: 'Start tracking' })).toBeDisabled();
});

it('names the default categories in the device’s language', async () => {
  await renderFreshInstall({ language: 'de' });

  await press('Los geht’s');

  expect(screen.getByRole('button', { name: 'Korrekturen starten' })).toBeOnTheScreen();
});

it('excludes the empty earlier days from the balance on "Count from today"', async () => {
  await renderFreshInstall();
  await press('Start tracking');

  await press('Count from today');

  expect(
    screen.getByRole('button', { name: 'Week so far, 0 minutes, 16 hours to go' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/earlier days are empty/)).not.toBeOnTheScreen();
});
