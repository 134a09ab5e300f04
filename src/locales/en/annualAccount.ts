export const annualAccount = {
  title: 'Annual account',
  explanations: {
    leaveDays:
      'The weekly balance plans no hours in school holidays. The annual account spreads the working time of the whole year over the term weeks, because holidays beyond the leave allowance are working time. That is why the two differ.',
    contractHours:
      'The weekly balance compares the time with the weekly hours. The annual account spreads the contract’s hours for the whole year over the term weeks. That is why the two differ.',
  },
  target: 'Annual target',
  targetToDate: 'Target so far',
  balanceToDate: 'Annual balance so far',
  balance: 'Annual balance',
  requiredWeekly: 'Needed per remaining term week',
  limitedTo: 'Counts only: %{names}',
  adjust: 'Adjust',
  adjustLabel: 'Adjust annual account',
  needsHolidays: 'Add this year’s school holidays to see your annual target and balance.',
  importHolidays: 'Import calendar file',
  enterHolidays: 'Enter by hand',
  editor: {
    source: 'Annual target from',
    sources: { leaveDays: 'Leave days', contractHours: 'Contract hours' },
    sourceHints: {
      leaveDays:
        'The target is your weekly hours over the whole year, less public holidays and leave. Count leave as in a five-day week: six weeks are 30 days, in part time too.',
      contractHours: 'Enter the hours that your contract sets for a whole school year.',
    },
    leaveDays: 'Leave days per year',
    contractHours: 'Hours per year',
    invalidLeaveDays: 'Enter up to %{limit} days, such as 30 or 27.5.',
    invalidHours: 'Enter up to %{limit} hours, such as 1265 or 1804.5.',
    limitCategories: 'Count only some categories',
    limitCategoriesHint: 'For example, directed time',
    countedCategories: 'Categories that count',
    noCategories: 'Choose at least one category.',
    preview: 'Target for a whole year',
    previewHint: 'For %{range}. A later start and sick days reduce it by their share.',
  },
};
