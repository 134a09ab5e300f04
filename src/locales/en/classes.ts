export const classes = {
  title: 'Classes',
  field: 'Class',
  placeholder: 'Optional, such as 9b German',
  shortPlaceholder: 'Optional',
  recent: 'Recent classes',
  forTimer: 'Class for the running timer',
  tooLong: 'Use at most %{limit} characters.',
  entryCount: { one: '1 entry', other: '%{count} entries' },
  hint: 'Choose a class to rename it, or to merge it with another.',
  editor: {
    title: 'Rename class',
    name: 'Name',
    mergeInto: 'Or merge it into',
    merge: 'Merge',
    renameHint: 'The new name shows on all its entries and slots, earlier ones too.',
    mergeHint: 'The entries and slots of “%{fromName}” become part of “%{toName}”.',
    renamed: 'Renamed to “%{toName}”',
    merged: 'Merged into “%{toName}”',
  },
  empty: {
    title: 'No classes yet',
    message:
      'Give an entry or a timetable slot a class, such as “9b German” or a second school. Reports then show your time by class.',
  },
};
