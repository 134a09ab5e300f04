export const sync = {
  title: 'Sync',
  unavailable: 'This version has no sync server. To move to another device, use a backup.',
  enterCode: 'Enter a code',
  alreadyUsing: 'I already use Afterbell',
  startWithoutSync: 'Start without sync',
  dismiss: 'Dismiss',
  sharedPlus: 'Shared with your linked devices',
  stillArriving: 'Your hours are still arriving, so totals are incomplete.',
  unreadableRows: {
    one: '1 item on the server was damaged. Your own version was kept, and everything else is synced.',
    other:
      '%{count} items on the server were damaged. Your own versions were kept, and everything else is synced.',
  },
  states: {
    notSetUp: {
      title: 'Not set up',
      message:
        'Keep your hours the same on your phone, tablet and computer. They are encrypted before they leave this device, and you need no email address or password.',
    },
    locked: {
      title: 'Needs Afterbell Plus',
      message:
        'Sync keeps your hours the same on all your devices. One subscription on any linked device is enough.',
    },
    off: {
      title: 'Switched off',
      message: 'Changes stay on this device until you switch sync on again.',
    },
    downloading: {
      title: 'Your hours are arriving',
      message: 'If you close Afterbell, this continues the next time you open it.',
    },
    uploading: {
      title: 'Uploading your hours',
      message: 'You can keep using Afterbell in the meantime.',
    },
    changingCode: {
      title: 'Changing the code',
      message: 'The old code stops working as soon as your hours are uploaded under the new one.',
    },
    syncing: { title: 'Syncing…', message: 'Checking for changes from your other devices.' },
    synced: {
      title: 'Up to date',
      message: 'Encrypted on this device. The server cannot read your hours.',
    },
    offline: {
      title: 'Offline',
      message: 'Sync has no connection. Changes are saved on this device and will sync later.',
    },
    failed: {
      title: 'Sync is not working',
      message: 'Sync did not work. Your hours are safe on this device, and Afterbell keeps trying.',
    },
    overQuota: {
      title: 'Sync storage is full',
      message:
        'The server has no room for more of your hours. New ones are safe on this device, but do not reach your others. Keep a backup of them.',
    },
    needsUpdate: {
      title: 'Update Afterbell',
      message:
        'Another device uses a newer Afterbell. Update this one to continue syncing. Your changes are kept until then.',
    },
    codeChanged: {
      title: 'The code was changed',
      message:
        'The sync code was changed on another device. Enter the new one to sync again. Your hours are still here.',
    },
    deleted: {
      title: 'Synced data was deleted',
      message:
        'Your synced data was deleted from the server, so this device no longer syncs. Your hours are still here.',
    },
    keyMissing: {
      title: 'Enter your code again',
      message:
        'Your sync code is not part of a device backup. Enter it to sync again. Your hours are still here.',
    },
  },
  progress: { download: '%{done} of %{total} received', upload: '%{done} of %{total} sent' },
  switch: {
    title: 'Sync this device',
    noAccount: 'Set up sync or enter a code first',
    locked: 'Continues with Afterbell Plus',
  },
  addDevice: {
    title: 'Add a device',
    instruction:
      'On the other device, choose “I already use Afterbell”, or “Enter a code” in Settings under Sync, and type this code.',
  },
  code: {
    hidden: 'The code is hidden',
    show: 'Show code',
    hide: 'Hide code',
    copy: 'Copy',
    copied: 'Copied',
    copyFailed: 'The code could not be copied. Show it and write it down.',
    warning: 'Anyone with it can see and change your hours.',
    keep: 'Write it down or put it in your password manager. Nobody can recover it for you.',
    confirmKept: 'I have kept the code',
  },
  setUp: {
    title: 'Set up sync',
    headline: 'Keep this code',
    message:
      'It links your devices, and it is the only way back to your hours if you lose all of them.',
  },
  changeCode: {
    title: 'Change the code',
    subtitle: 'If you have lost a device',
    headline: 'Keep your new code',
    message:
      'The old code will stop working. Your other devices keep the hours they have, and sync again once you enter the new code on them.',
  },
  unlinkDevice: {
    title: 'Unlink this device',
    subtitle: 'Your other devices keep syncing',
    prompt: 'Unlink this device?',
    message:
      'It keeps its hours, but stops syncing and sharing Afterbell Plus. You need the code to link it again.',
    confirm: 'Unlink',
    done: 'This device is unlinked',
  },
  deleteSyncedData: {
    title: 'Delete synced data',
    subtitle: 'Your devices keep their hours',
    prompt: 'Delete synced data?',
    message:
      'Everything is removed from the server, and the code stops working. Each device keeps the hours it has, but stops syncing and sharing Afterbell Plus.',
    confirm: 'Delete',
    done: 'Synced data deleted',
  },
  join: {
    title: 'Link this device',
    headline: 'Type your code',
    message: 'You find it on your other device in Settings, under Sync.',
    field: 'Sync code',
    continue: 'Continue',
    errors: {
      tooShort: 'Some characters are missing: you have typed %{length} of %{expected}.',
      tooLong: 'That is too long: you have typed %{length} characters instead of %{expected}.',
      mistyped: 'There is a typing mistake in this code. Compare it with your other device.',
    },
    previewHeadline: 'Your hours will be merged',
    previewMessage: 'Afterwards this device and your others have the same hours.',
    incoming: 'What changes on this device',
    outgoing: 'What is uploaded to your other devices',
    nothing: 'This device and your others already have the same hours.',
    confirm: 'Merge and link',
  },
  privacy: {
    title: 'If you use Sync',
    manage: 'Manage sync',
    hidden: {
      title: 'What the server cannot see',
      text: 'Your times, dates, categories, notes, absences and sick days, settings, name and school. Each item is encrypted on your device, and the server cannot even tell an entry from an absence.',
    },
    stored: {
      title: 'What the server stores',
      text: 'Encrypted items under meaningless numbers: how many there are, roughly how large, and the order in which they last changed. Also how many of your devices have a subscription, and the date on which you last synced. It has no name or email address.',
    },
    transient: {
      title: 'What it sees but does not store',
      text: 'Like any server, it sees your internet address and the moment a device connects or sends a change. It stores and logs neither. When you set up sync, the address stays in its memory to limit abuse.',
    },
    code: {
      title: 'Your code is the only key',
      text: 'It is never sent to the server and is in no backup. Anyone who has it can see and change your hours. Without it, nobody can recover them from the server, not even us.',
    },
    deletion: {
      title: 'Deleting synced data',
      text: '“Delete synced data” removes your items at once, though the server’s backups hold them, encrypted, until those expire. Only a marker stays, so that your other devices can be told. After two years without use, everything is deleted anyway.',
    },
  },
  failures: {
    offline: 'There is no connection to the sync server. Check your connection and try again.',
    failed: 'That did not work. Your hours are safe on this device. Try again in a moment.',
    overQuota: 'The server has no room for more of your hours.',
    needsUpdate: 'Another device uses a newer Afterbell. Update this one first.',
    unknownCode:
      'Nothing is synced under this code yet. Open Afterbell on your other device, wait until Sync says “Up to date”, and try again.',
    codeChanged: 'This code has been changed. Use the new one from your other device.',
    deleted: 'The synced data for this code was deleted. Set up sync again on your other device.',
  },
};
