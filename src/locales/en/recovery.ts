export const recovery = {
  title: 'Your data could not be opened',
  message: 'Nothing has been changed or deleted. Try again, or export a copy to keep it safe.',
  export: 'Export raw data',
  exportFailed: 'The export did not work. Try again.',
  monthEntries: 'Entries from %{month}',
  storage: 'The device’s storage',
  lastChange: 'Your last change',
  causes: {
    corrupt: 'Damaged',
    newerVersion: 'Saved by a newer version. Update Afterbell.',
    readFailed: 'Could not be read',
  },
  quarantine: {
    action: 'Open the rest',
    title: 'Open without the damaged data?',
    message:
      'Afterbell keeps a copy of it, which you can export in Settings. Your totals may be wrong until you restore a backup or enter what is missing.',
    confirm: 'Open',
    exportHint: 'Includes the damaged data that was set aside',
  },
  deletion: {
    action: 'Delete damaged data',
    title: 'Delete the damaged data?',
    message:
      'This cannot be undone. Your other data stays. To keep a copy, export the raw data first.',
    confirm: 'Delete',
    failed: 'The damaged data could not be deleted. Try again.',
  },
  failedAttempts: {
    retry: 'Your data still could not be opened.',
    quarantine: 'The damaged data could not be set aside. Free up some storage, then try again.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'This screen could not be shown. Your saved time is safe.',
  },
};
