export const reports = {
  range: {
    label: 'Period',
    modes: {
      week: 'This week',
      otherWeek: 'Week',
      month: 'Month',
      schoolYear: 'School year',
      custom: 'Custom',
    },
    previous: {
      week: 'Previous week',
      month: 'Previous month',
      schoolYear: 'Previous school year',
    },
    next: {
      week: 'Next week',
      month: 'Next month',
      schoolYear: 'Next school year',
    },
    from: 'From',
    to: 'To',
    endBeforeStart: 'The last day is before the first. Change one of the two dates.',
    tooLong: 'Choose a period of up to %{count} years.',
  },
  chart: {
    title: 'Hours per week',
    dailyTitle: 'Hours per day',
    actual: 'Actual',
    weekLabel: 'W%{number}',
    averaged: 'Each bar shows the weekly average of %{count} weeks.',
    description: 'Bar chart of hours per week. In total %{actual} actual, %{planned} planned.',
    dailyDescription: 'Bar chart of hours per day. In total %{actual} actual, %{planned} planned.',
    values: '%{actual} of %{planned}',
    averageValues: '%{values} a week',
    previousBar: 'Previous bar',
    nextBar: 'Next bar',
  },
  export: 'Export',
  balanceToDate: 'Balance so far',
  percentage: '%{percentage}%',
  categories: {
    title: 'By category',
    description: 'Pie chart of %{duration} by category',
    empty: 'No time recorded in this period. Start a timer on Today, or choose another period.',
  },
  table: {
    title: 'Weekly details',
    inProgress: 'balance so far',
    credit: 'includes %{duration} sick credit',
    untracked: '%{duration} before your plan starts',
  },
  locked: {
    title: 'Advanced reports',
    message:
      'See your running balance, your hours by place, your work in evenings, at weekends and in holidays, and your long days and short nights.',
  },
  runningBalance: {
    title: 'Running balance',
    description: 'Line chart of the balance. Lowest %{lowest}, highest %{highest}, last %{last}.',
  },
  noHours: 'No hours in this period.',
  byPlace: 'By place',
  offHours: {
    title: 'Evenings, weekends and holidays',
    eveningMinutes: 'Evenings from %{time}',
    weekendMinutes: 'Weekends',
    holidayMinutes: 'Holidays',
    footnote:
      'Holidays include public holidays and leave. An hour can count under more than one heading.',
  },
  longHours: {
    title: 'Long days and short nights',
    days: 'Days over %{hours} hours',
    weeks: 'Weeks over %{hours} hours',
    rests: 'Nights with under %{hours} hours’ rest',
    showMore: 'Show more',
    footnote:
      'Counted from recorded time. A week counts whole, even if part of it is outside this period.',
  },
};
