export const storage = {
  saving: 'Saving… Keep Afterbell open.',
  slow: 'Not saved yet: this device’s storage is not responding. Keep Afterbell open, or back up now to be safe.',
  automatic: {
    title: 'Automatic backups',
    footer:
      'Afterbell keeps a daily copy on this device. It is lost with the device or the app. A copy from before a data loss stays until you delete it.',
    beforeLoss: 'From before this device lost data',
    deletion: {
      action: { one: 'Delete the old copy', other: 'Delete the old copies' },
      title: {
        one: 'Delete the copy from before the data loss?',
        other: 'Delete the %{count} copies from before a data loss?',
      },
      message: 'Whatever you have not restored is then gone for good. Your current data stays.',
      failed: 'Deleting failed. Try again.',
    },
    offer: 'Your data is missing from this device, but Afterbell has a copy from %{date}.',
    offerAction: 'Bring it back',
  },
};
