export const desktopApp = {
  alreadyOpen: {
    title: 'Afterbell is already open',
    message:
      'It works in one tab or window at a time. If you use it here, your entries and a running timer come with you.',
    action: 'Use it here',
    refused:
      'The other window has changes that are not saved yet. Save or discard them there, then try again.',
    timedOut: 'The other window is not responding. Close it, then try again.',
  },
  floatingWindow: {
    title: 'Floating window',
    open: 'Open the floating window',
    close: 'Close the floating window',
    unavailable:
      'This browser cannot open the floating window. Current versions of Chrome, Edge and Firefox on a computer can.',
  },
  fields: {
    openCalendar: 'Choose from the calendar: %{name}',
    invalidDate: 'Enter a real date, like %{example}.',
    invalidTime: 'Enter a time, like %{example}.',
  },
  update: { message: 'A new version of Afterbell is ready.', action: 'Restart' },
  shortcuts: {
    title: 'Shortcuts',
    timerTitle: 'Keys for the timer',
    timerFooter:
      'The keys 1 to 9 follow the order of your quick-start tiles. The same key again stops the timer.',
    stop: 'Stop the timer',
    commandTitle: 'More keys',
    help: 'Show these shortcuts',
    saveDialog: 'Save in a dialog',
    closeDialog: 'Close a dialog, or go back',
    controlKey: 'Ctrl',
    singleKeys: 'Single-key shortcuts',
    singleKeysHint: 'They pause while you type or a dialog is open.',
    onPhone: 'On your phone',
  },
};
