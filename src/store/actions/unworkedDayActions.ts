import type { CalendarDate } from '../../domain/time/calendarDate';
import type { AppStore } from '../appStore';

/** Stores or removes "I did not work" for each of `dates`. No plan or balance changes. */
export function setDaysUnworked(
  store: AppStore,
  dates: readonly CalendarDate[],
  isUnworked: boolean,
): Promise<boolean> {
  const unworkedDays = dates.map((id) => ({ id, updatedAt: 0, deleted: !isUnworked }));
  return store.saveRecords({ unworkedDays });
}
