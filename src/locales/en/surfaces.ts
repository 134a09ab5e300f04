export const surfaces = {
  stopTimer: 'Stop timer',
  todayTotal: 'Today’s total',
  lockedHint: 'Open Afterbell to unlock timers here.',
  noCategories: 'Choose your quick-start categories in Afterbell.',
  storageFailed: 'Your time could not be loaded or saved. Open Afterbell to fix this.',
  notificationChannel: 'Running timer',
  links: {
    total: 'Today’s total: %{duration}',
    locked: 'Starting a timer from a link or shortcut needs Afterbell Plus.',
    unknown: 'Afterbell does not know this link. Nothing was changed.',
    unknownCategory: 'That category was not found. Nothing was changed.',
    archivedCategory: '%{name} is archived. Nothing was changed.',
    alreadyRunning: '%{name} is already running',
    notRunning: 'No timer is running',
    startsInFuture: 'The timer starts in the future. Correct it first.',
    alreadyStopped: 'That timer has already stopped. Nothing was changed.',
  },
  intro: {
    title: 'Start a timer between two classrooms',
    message: 'Your first four quick-start categories are one tap away, without opening Afterbell.',
    action: 'Change categories',
  },
  locked: {
    title: 'Timers without opening the app',
    message:
      'Start a timer from a widget, your watch or your voice. Stopping a running timer is always free.',
  },
  phone: 'Phone',
  setup: 'How to add them',
  ios: {
    name: 'iPhone',
    widget: {
      title: 'Home Screen widget',
      steps: 'Touch and hold the Home Screen, tap Edit, then Add Widget, and choose Afterbell.',
    },
    lockScreen: {
      title: 'Lock Screen widget',
      steps: 'Touch and hold the Lock Screen, tap Customise, then Add Widgets.',
    },
    liveActivity: {
      title: 'Live Activity',
      steps:
        'Appears on the Lock Screen and in the Dynamic Island when you start a timer in the app.',
    },
    voice: {
      title: 'Siri and Shortcuts',
      steps:
        'Say “Start %{name} in Afterbell”, “Stop timer in Afterbell” or “Today’s total in Afterbell”.',
    },
    actionButton: {
      title: 'Action button',
      steps: 'Open Settings, tap Action Button, swipe to Shortcut and choose one from Afterbell.',
    },
    watch: {
      title: 'Apple Watch',
      steps:
        'Install Afterbell from the Watch app. It also works while your iPhone is out of reach.',
    },
    footer:
      'Every tap counts from the moment you made it. The other widgets and the Live Activity catch up when you next open Afterbell.',
  },
  android: {
    name: 'Android',
    widget: {
      title: 'Home screen widget',
      steps: 'Touch and hold the home screen, tap Widgets, and drag Afterbell into place.',
    },
    notification: {
      title: 'Timer notification',
      steps: 'Shows the running timer with a Stop button, once notifications are allowed.',
    },
    voice: {
      title: 'Google Assistant',
      steps:
        'In US English, say “Open Afterbell and start %{name}” or “Open Afterbell and stop the timer”.',
    },
    footer: 'While a timer runs, the widget’s total is updated about every half hour.',
  },
  appIcon: {
    title: 'App icon',
    steps: 'Touch and hold the Afterbell icon to start or stop a timer.',
  },
  linkList: {
    title: 'Links',
    footer:
      'Copy a link into an automation on your phone, or onto an NFC tag at the classroom door.',
  },
};
