export const sync = {
  section: 'Other devices',
  title: 'Sync',
  unavailable: 'Not available in this version. To move to another device, use a backup.',
  locked: 'The same entries on all your devices, with Afterbell Plus',
  statuses: {
    off: 'Keeps your entries the same on all your devices',
    noAccount: 'Sign in to your cloud account in the device’s settings to turn this on.',
    syncing: 'Syncing…',
    synced: 'Up to date',
    waiting: 'Waiting to sync',
  },
  errors: {
    offline: 'You are offline. Changes are saved on this device and will sync later.',
    failed: 'Sync did not work. Your entries are safe on this device, and Afterbell keeps trying.',
    noAccount:
      'Sync is paused because this device is not signed in to a cloud account. Your entries are safe here.',
    invalidData:
      'Changes from another device could not be read. Your entries are safe here. Check for an update to Afterbell.',
  },
};
