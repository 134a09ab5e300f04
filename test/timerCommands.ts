import { getEndMoment, getStartMoment } from '../src/domain/entries/timeEntry';
import { omitDeleted } from '../src/domain/records/records';
import { formatMinuteOfDay } from '../src/domain/time/duration';
import { toLocalTime } from '../src/domain/time/localTime';
import type { TimerCommand } from '../src/domain/timer/timerCommand';
import type { AppStore } from '../src/store/appStore';
import { listAllEntries } from '../src/store/entryIndex';
import { CATEGORY_IDS, parseMoment } from './records';

/** `time` is Berlin time on 2027-01-14. */
export function createStartCommand(
  id: string,
  category: keyof typeof CATEGORY_IDS,
  time: string,
): TimerCommand {
  const categoryId = CATEGORY_IDS[category];
  return { id, action: 'start', categoryId, source: 'watch', ...parseMoment(`2027-01-14 ${time}`) };
}

export function createStopCommand(entryId: string | undefined, time: string): TimerCommand {
  const id = `stop-${entryId}-${time}`;
  return { id, action: 'stop', entryId, source: 'watch', ...parseMoment(`2027-01-14 ${time}`) };
}

/** Returns the entries as `Marking 09:00–10:00`, oldest first. A running one has no end. */
export function describeEntries(store: AppStore): string[] {
  return omitDeleted(listAllEntries(store.getState().entries))
    .sort((left, right) => left.start - right.start)
    .map((entry) => {
      const times = [getStartMoment(entry), getEndMoment(entry)].map((moment) =>
        moment ? formatMinuteOfDay(toLocalTime(moment).minuteOfDay) : '',
      );
      return `${store.findRecord('categories', entry.categoryId)?.name} ${times.join('–')}`;
    });
}

export function grantEntitlement(store: AppStore): Promise<boolean> {
  const entitlement = { active: true, productId: 'plus', expiresAt: null };
  return store.saveDeviceData('entitlement', { ...entitlement, lastCheckedAt: Date.now() });
}
