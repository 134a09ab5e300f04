import { CATEGORIES } from '../../../test/records';
import { loadStore } from '../../../test/stores';
import { omitDeleted } from '../../domain/records/records';
import { DEFAULT_WORK_TERMS } from '../../domain/schedules/workTermsDraft';
import { completeOnboarding } from './settingsActions';

const INPUT = { terms: DEFAULT_WORK_TERMS, categories: CATEGORIES, todayDate: '2027-01-03' };

it('starts the first schedule on the Monday of week 53', async () => {
  const store = await loadStore();

  await completeOnboarding(store, INPUT);

  expect(store.getState().workSchedules).toMatchObject([{ validFromDate: '2026-12-28' }]);
});

it('leaves one schedule when a double tap completes onboarding twice', async () => {
  const store = await loadStore();

  await Promise.all([completeOnboarding(store, INPUT), completeOnboarding(store, INPUT)]);

  expect(omitDeleted(store.getState().workSchedules)).toHaveLength(1);
});
