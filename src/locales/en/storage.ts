export const storage = {
  saving: 'Saving… Keep Afterbell open.',
  slow: 'Not saved yet: this device’s storage is not responding. Keep Afterbell open, or back up now to be safe.',
  interrupted:
    'Afterbell was closed while it saved a large change, such as a restore or an import. Part of it may be missing. Do it again: nothing is added twice.',
  dismiss: 'Got it',
  automatic: {
    title: 'Automatic backups',
    footer: 'Afterbell keeps a daily copy on this device. It is lost with the device or the app.',
    beforeLoss: 'From before this device lost data',
    offer: 'Your data is missing from this device, but Afterbell has a copy from %{date}.',
    offerAction: 'Bring it back',
  },
};
