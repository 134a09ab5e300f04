export const absences = {
  title: 'Absences',
  add: 'Add absence',
  edit: 'Edit absence',
  periods: 'In this school year',
  days: { one: '%{number} day', other: '%{number} days' },
  daysHint: 'Workdays only, including those still to come.',
  empty: {
    title: 'No absences yet',
    message: 'Enter holidays, leave and sick days, so that they do not show as missing hours.',
    action: 'Enter an absence',
  },
  type: 'Type',
  firstDay: 'First day',
  lastDay: 'Last day',
  halfDay: 'Half day',
  halfDayHint: 'On each of these days',
  suggestHalfDay: 'You recorded %{duration} on this day. Were you away for only part of it?',
  useHalfDay: 'Make it a half day',
  hasEntries: {
    one: 'You recorded time on one of these workdays. It still counts.',
    other: 'You recorded time on %{count} of these workdays. It still counts.',
  },
  plannedBefore: 'Plan before',
  plannedAfter: 'Plan after',
  effect: {
    credited: {
      one: '1 workday. The time you miss is credited, so it does not lower your balance.',
      other: '%{count} workdays. The time you miss is credited, so it does not lower your balance.',
    },
    excused: {
      one: '1 workday. The time off is taken out of your plan.',
      other: '%{count} workdays. The time off is taken out of your plan.',
    },
    covered: 'Another absence already covers this time, so your plan stays the same.',
    untracked: 'This is before your plan starts, so your balance stays the same.',
    noWorkdays: 'No workday is affected, so your plan stays the same.',
  },
  scope: {
    title: 'What to change',
    day: 'This day',
    period: 'Whole period',
    dayHint: 'Part of: %{period}. The other days stay as they are.',
    periodHint: 'Changes all days of: %{period}.',
  },
  deletion: {
    period: {
      action: 'Delete absence',
      title: 'Delete this absence?',
      message: 'Its days count as usual again. Recorded time stays.',
    },
    day: {
      action: 'Remove this day',
      title: 'Remove this day from the absence?',
      message: 'It counts as usual again. The other days and recorded time stay.',
    },
  },
  calendarLoadFailed: 'The calendar could not be loaded.',
  missing: 'This absence has been deleted.',
  errors: {
    endBeforeStart: 'The last day cannot be before the first day.',
    tooLong: 'An absence can last 10 years at most.',
  },
};
