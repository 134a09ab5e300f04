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
      nothingRecorded: 'Nothing is recorded for today yet. Tap to add your hours.',
      slotsWaiting: 'Slots from your timetable are waiting. Tap to confirm them.',
    },
  },
  notification: {
    title: 'Is your timer still running?',
    body: '%{name} has been running for 12 hours. Tap to correct it.',
  },
};
