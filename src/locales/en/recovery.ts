export const recovery = {
  title: 'Your data could not be opened',
  message: 'Nothing has been changed or deleted. Try again, or export a copy to keep it safe.',
  export: 'Export raw data',
  exportFailed: 'The export did not work. Try again.',
  monthEntries: 'Entries from %{month}',
  subjects: {
    storage: 'The device’s storage',
    categories: 'Categories',
    workSchedules: 'Working time',
    absences: 'Absences',
    timetableSlots: 'Timetable',
    settings: 'Settings',
  },
  causes: {
    damaged: 'Damaged',
    newerVersion: 'Saved by a newer version. Update Afterbell.',
    readFailed: 'Could not be read',
  },
  crash: {
    title: 'Something went wrong',
    message: 'This screen could not be shown. Your saved time is safe.',
  },
};
