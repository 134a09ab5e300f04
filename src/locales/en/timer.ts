export const timer = {
  started: '%{name} started',
  switched: 'Switched to %{name}',
  stopped: '%{name} stopped',
  stop: 'Stop',
  start: 'Start %{name}',
  stopNamed: 'Stop %{name}',
  since: 'Since %{time}',
  editRunning: 'Edit the running timer: %{name}, %{duration}',
  idleTitle: 'No timer running',
  idleHint: 'Tap a category to start',
  correct: 'Correct it',
  overTwelveHours: 'Over 12 hours',
  notCounted: 'Over 24 hours, not counted',
  forgottenRunning: '%{name} has been running for over 12 hours. Did you forget to stop it?',
  forgottenEnded: 'The %{name} timer from %{date} ran for over 12 hours. Check its end.',
  overLimit:
    '%{name} from %{date} is longer than 24 hours. It counts as 0:00 until you correct it.',
  moreLongEntries: {
    one: '1 more entry needs checking.',
    other: '%{count} more entries need checking.',
  },
};
