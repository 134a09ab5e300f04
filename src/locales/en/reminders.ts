export const reminders = {
  title: 'Timer reminder',
  hint: 'When a timer has run for 12 hours',
  blocked: 'Notifications are turned off for Afterbell. Allow them to get the reminder.',
  openSettings: 'Open system settings',
  notification: {
    title: 'Is your timer still running?',
    body: '%{name} has been running for 12 hours. Tap to correct it.',
  },
};
