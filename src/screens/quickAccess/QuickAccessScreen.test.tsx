import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { CATEGORIES, CATEGORY_IDS } from '../../../test/records';
import { press, renderApp } from '../../../test/renderApp';

async function openQuickAccess(options = {}) {
  await renderApp(options);
  await press('Settings', 'tab');
  await press(/^Quick access/);
}

it('lists only the surfaces of the current platform', async () => {
  await openQuickAccess();

  const titles = ['Apple Watch', 'Timer notification'].filter((title) => screen.queryByText(title));
  expect(titles).toEqual([Platform.OS === 'ios' ? 'Apple Watch' : 'Timer notification']);
});

it('lists the four categories that a widget offers', async () => {
  await openQuickAccess();

  expect(screen.getByText('Tests')).toBeOnTheScreen();
  expect(screen.queryByText('Parent meetings')).toBeNull();
});

it('prompts for quick-start categories when there are none', async () => {
  const categories = CATEGORIES.map((category) => ({ ...category, quickStart: false }));
  await openQuickAccess({ records: { categories } });

  expect(screen.getByText('Choose your quick-start categories in Afterbell.')).toBeOnTheScreen();
});

it('lists a start link for a category outside the first four', async () => {
  await openQuickAccess();

  expect(screen.getByText(`afterbell://start/${CATEGORY_IDS.outsideLessons}`)).toBeOnTheScreen();
});
