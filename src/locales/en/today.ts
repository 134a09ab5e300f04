export const today = {
  quickStart: 'Quick start',
  entries: 'Recorded today',
  empty: 'No time recorded yet — tap a category to start.',
  emptyOnDesktop: 'No time recorded yet — choose a category to start.',
  noQuickStart: {
    title: 'No quick-start categories',
    message: 'Choose which categories get a tile here.',
    action: 'Choose categories',
  },
  openDay: 'Open the day',
  slots: {
    title: { one: '1 slot to confirm', other: '%{count} slots to confirm' },
    total: '%{duration} from your timetable',
    shortTotal: '%{duration} in total',
    confirm: 'Confirm',
    choose: 'Choose',
  },
  earlierDays: {
    message: 'This week’s earlier days are empty, so they count against your balance.',
    fillIn: 'Fill them in',
    countFromToday: 'Count from today',
  },
};
