export const annualAccount = {
  title: 'Annual account',
  explanation:
    'The weekly balance plans no hours in school holidays. The annual account spreads the working time of the whole year over the term weeks, because holidays beyond the leave allowance are working time. That is why the two differ.',
  target: 'Annual target',
  targetToDate: 'Target so far',
  balanceToDate: 'Annual balance so far',
  balance: 'Annual balance',
  requiredWeekly: 'Needed per remaining term week',
  limitedTo: 'Counts only: %{names}',
};
