import type { ReportInput } from '../src/domain/counting/report';
import { toLocalTime } from '../src/domain/time/localTime';
import { createSchedule, parseMoment } from './records';

/** Defaults to the week of 11 to 17 January 2027, with `now` after its end. `now` is Berlin time. */
export function createReportInput({
  now = '2027-08-15 12:00',
  ...overrides
}: Partial<ReportInput> & { now?: string } = {}): ReportInput {
  const moment = parseMoment(now);
  return {
    entries: [],
    absences: [],
    workSchedules: [createSchedule()],
    range: { fromDate: '2027-01-11', toDate: '2027-01-17' },
    nowMs: moment.timestampMs,
    todayDate: toLocalTime(moment).date,
    ...overrides,
  };
}
