export const storage = {
  saving: 'Saving… Keep Afterbell open.',
  slow: 'Not saved yet: this device’s storage is not responding. Keep Afterbell open, or back up now to be safe.',
  automatic: {
    title: 'Automatic backups',
    footer:
      'Afterbell keeps a daily copy on this device. It is lost with the device or the app. A copy from before a data loss is kept for %{days} days.',
    beforeLoss: 'From before this device lost data',
    offer: 'Your data is missing from this device, but Afterbell has a copy from %{date}.',
    offerAction: 'Bring it back',
  },
};
