export const reminders = {
  title: 'Timer reminder',
  hint: 'When a timer has run for 12 hours',
  blocked: 'Notifications are turned off for Afterbell. Allow them to get the reminder.',
  openSettings: 'Open system settings',
  daily: {
    title: 'Daily reminder',
    hint: 'On workdays with nothing recorded, or with slots to confirm',
    time: 'Remind me at',
    notification: {
      title: 'How was your day?',
      nothingRecorded: 'Nothing is recorded for today yet. Add your hours now.',
      slotsWaiting: 'Slots from your timetable are waiting. Confirm them now.',
    },
  },
  notification: {
    title: 'Is your timer still running?',
    body: '%{name} has been running for 12 hours. Did you forget to stop it?',
  },
};
