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
    actual: 'Actual',
    weekLabel: 'W%{number}',
    averaged: 'Each bar shows the weekly average of %{count} weeks.',
  },
};
