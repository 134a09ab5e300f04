export const week = {
  previous: 'Previous week',
  next: 'Next week',
  thisWeek: 'Back to this week',
  dayOff: 'Day off',
  noPlan: 'No plan yet',
  absences: 'Absences',
  byCategory: 'By category',
  addAbsence: 'Add absence',
  entries: 'Entries',
  gap: 'Gap %{times}',
  fillGap: 'Add time for the gap %{times}',
  calendar: {
    addTime: 'Add time on %{weekday}, %{times}',
    empty: 'No hours yet. Choose free time in the calendar to add some.',
    until: 'Until %{time}',
    unconfirmed: 'To confirm',
  },
  emptyDay: {
    title: 'Nothing recorded on this day',
    message: 'Add the time you worked, at school or at home.',
    action: 'Add time worked',
  },
};
