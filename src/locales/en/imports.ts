export const imports = {
  title: 'Import hours',
  settingsHint: 'From a spreadsheet or another tracker',
  intro: {
    title: 'Bring your hours with you',
    message:
      'Choose a CSV file from a spreadsheet, Toggl Track, Clockify, Kimai, Simple Time Tracker or Afterbell. You see what it holds before anything changes.',
  },
  chooseFile: 'Choose a file',
  chooseAnotherFile: 'Choose another file',
  done: 'Done',
  formats: {
    afterbell: 'Afterbell export',
    toggl: 'Toggl Track export',
    clockify: 'Clockify export',
    kimai: 'Kimai export',
    simpleTimeTracker: 'Simple Time Tracker export',
    spreadsheet: 'Spreadsheet',
  },
  errors: {
    workbook:
      'This is a workbook, not a CSV file. Open it in your spreadsheet app, choose “Save as” or “Export”, and pick the type “CSV UTF-8”.',
    notUtf8:
      'The letters in this file would arrive garbled. Open it in your spreadsheet app, choose “Save as” or “Export”, and pick the type “CSV UTF-8”.',
    tooLarge:
      'This file is larger than 20 MB. Export a shorter period and import the parts one by one.',
    tooManyRows:
      'This file has more than 100,000 rows. Export a shorter period and import the parts one by one.',
    empty: 'This file has no rows to import. Choose another one.',
    unreadable: 'The file could not be read. Save a copy on this device and choose that.',
  },
  columns: {
    title: 'Columns',
    required:
      'Tell Afterbell what the columns hold. It needs a date, and either a start and an end, or a duration.',
    unnamed: 'Column %{number}',
    ignored: 'Not imported',
    continue: 'Show preview',
    roles: {
      date: 'Date',
      start: 'Start',
      end: 'End',
      secondStart: 'Second start',
      secondEnd: 'Second end',
      endDate: 'End date',
      hours: 'Hours',
      minutes: 'Minutes',
      break: 'Break',
      category: 'Category',
      note: 'Note',
      place: 'Place',
      className: 'Class',
    },
  },
  dateOrder: {
    title: 'Which date is %{cell}?',
    message: 'The dates in this file can be read in two ways. Your answer applies to all of them.',
    row: 'Dates',
    reading: '%{cell} is %{date}',
  },
  classColumn: { title: 'Class', none: 'No class', from: 'From “%{name}”' },
  summary: {
    new: 'New',
    existing: 'Already here',
    skipped: 'Skipped',
    onlyNotes: 'No new hours, only notes',
    nothingNew: 'Nothing new to import',
  },
  categories: {
    title: 'Categories',
    source: '“%{name}”',
    unnamed: 'Rows without a category',
    new: 'New category',
  },
  skipped: {
    title: 'Skipped rows',
    count: { one: '1 row was skipped', other: '%{count} rows were skipped' },
    line: 'Line %{number}',
    first: 'Line %{number}: %{reason}',
    hint: 'Correct these rows and import the file again. Nothing is added twice.',
    reasons: {
      noDate: 'No date',
      invalidDate: 'The date cannot be read',
      invalidTime: 'The start or end cannot be read',
      invalidDuration: 'The duration cannot be read',
      skippedTime: 'The clocks skipped this time',
      noStart: 'No start or duration',
      noEnd: 'No end or duration',
      noLength: 'No time worked',
      tooLong: 'Longer than 24 hours',
      onRecordedDate: 'The day already has entries with times',
    },
  },
  recordedDates: {
    title: 'Add to days already recorded',
    hint: {
      one: '1 row without clock times could count twice',
      other: '%{count} rows without clock times could count twice',
    },
  },
  breaks: {
    title: 'Deduct breaks',
    hint: 'A row with a break then counts as a duration, and its clock times go into its note',
  },
  notes: {
    hint: {
      one: '1 row is already here without its note. The note is added to your entry.',
      other:
        '%{count} rows are already here without their notes. The notes are added to your entries.',
    },
    action: { one: 'Add 1 note', other: 'Add %{count} notes' },
    added: { one: '1 note added', other: '%{count} notes added' },
  },
  tooManyNames:
    'This would add %{count} categories, and an import can add %{limit}. The category column probably holds notes.',
  chooseCategoryColumn: 'Choose another column',
  truncatedNotes: {
    one: '1 note is shortened to %{limit} characters.',
    other: '%{count} notes are shortened to %{limit} characters.',
  },
  trackingStart: { title: 'Count from %{date}', effect: 'Balance %{before} becomes %{after}' },
  action: { one: 'Import 1 entry', other: 'Import %{count} entries' },
  importing: 'Importing your hours…',
  imported: { one: '1 entry imported', other: '%{count} entries imported' },
  history: {
    title: 'Earlier imports',
    entries: { one: '1 entry', other: '%{count} entries' },
    notes: { one: '1 note', other: '%{count} notes' },
    undo: 'Undo the import of %{fileName}',
    confirmTitle: 'Undo this import?',
    confirmMessage: {
      one: 'This deletes the entry from %{fileName}, even if you have edited it. You can import the file again.',
      other:
        'This deletes the %{count} entries from %{fileName}, including any you have edited. You can import the file again.',
    },
    removesNotes: {
      one: 'The note it added to your entry is removed, unless you have changed it.',
      other:
        'The %{count} notes it added to your entries are removed, unless you have changed them.',
    },
    restoresStart: 'Your balance counts from %{date} again.',
    confirm: 'Undo import',
    undone: 'Import undone',
  },
};
