export const exports = {
  title: 'Export',
  format: 'Format',
  formats: { csv: 'CSV', pdf: 'PDF' },
  fileName: 'working-hours_%{fromDate}_%{toDate}',
  contents: {
    csvTitle: 'Table for a spreadsheet',
    csv: 'One row per entry: date, start, end, minutes, category, place and your note.',
    pdfTitle: 'Report to print and sign',
    pdf: 'Totals, both charts, every week, absences and lines for signatures.',
    total: {
      one: '1 entry · %{duration} recorded',
      other: '%{count} entries · %{duration} recorded',
    },
    empty: 'No time is recorded in this period. Choose another, or export it empty.',
    overlap:
      'Some entries overlap by %{duration} in all. That time counts once, so their rows show less than end minus start.',
  },
  author: {
    teacherName: 'Your name',
    schoolName: 'School',
    placeholder: 'Optional',
  },
  options: {
    title: 'Also include',
    entries: 'List of entries',
    entriesHint: 'Each with its start and end',
    notes: 'Notes',
    notesHint: 'Your own words, as you wrote them',
    absenceTypes: 'Absence types',
    absenceTypesHint: 'Shows which days you were sick',
    masked:
      'Without types, all absences look alike. Sick days are taken off planned time, so your balance stays the same.',
  },
  locked: {
    title: 'A report for your head teacher',
    message:
      'The PDF sets out your totals, charts, weeks and absences, ready to print and sign. CSV is always free.',
  },
  action: 'Export %{format}',
  progress: 'Creating the file…',
  failed: 'The file could not be created or shared. Check that there is free storage.',
  pdf: {
    title: 'Working time report',
    createdOn: 'Created with Afterbell on %{date}',
    unit: 'Hours and minutes',
    plannedSoFar: 'Planned so far',
    wholePeriod: 'Whole period: %{duration}',
    inProgress: 'The period has not ended',
    untracked:
      '%{duration} of the recorded time lies before the plan starts and is not in the balance.',
    future:
      '%{duration} of the recorded time is entered for later days and is not in the balance yet.',
    soFar:
      'Planned so far is the plan of the days before %{date}, and as much of that day’s plan as is recorded.',
    soFarWithCredit:
      'Planned so far is the plan of the days before %{date}, as much of that day’s plan as is recorded, and that of all credited sick days.',
    recordedAndCredited: 'Recorded and credited',
    period: 'Period',
    hours: 'Hours',
    share: 'Share',
    total: 'Total',
    byCategory: 'Hours by category',
    noTime: 'No time was recorded in this period.',
    plan: {
      title: 'How the plan is calculated',
      from: 'From %{date}:',
      weeklyHours: '%{duration} hours a week, spread evenly over %{workdays}.',
      teachingLoad:
        '%{fullTime} full-time hours × %{lessons} of %{fullLoad} lessons = %{duration} hours a week, spread evenly over %{workdays}.',
      absences:
        'An absence, such as school holidays or a public holiday, takes its day, or half of it, off the plan. The balance is recorded time less planned time.',
      absenceTypes:
        'Holidays, public holidays and leave take their day, or half of it, off the plan. A sick day stays in the plan and is credited. The balance is recorded and credited time less planned time.',
      none: 'No plan applies to this period.',
    },
    weeks: { title: 'Weeks', week: 'Week', absentDays: 'Days absent' },
    absences: {
      title: 'Absences on workdays',
      absence: 'Absence',
      wholeDay: 'Whole day',
      halfDay: 'Half day',
      none: 'There are no absences on workdays in this period.',
    },
    entries: {
      title: 'Entries',
      source: 'Source',
      timer: 'Timer',
      manual: 'By hand',
      running: 'running',
      counted: 'Counted',
    },
    method: {
      title: 'How the time was recorded',
      timer: 'Measured with a timer',
      manual: 'Entered or corrected by hand',
      rules:
        'Time is counted in whole minutes. Where entries overlap, each minute counts once. Work past midnight counts for the date on which it was done.',
      overLimit: {
        one: '1 entry is longer than 24 hours and is not counted.',
        other: '%{count} entries are longer than 24 hours and are not counted.',
      },
    },
    signatures: {
      total: '%{duration} hours recorded',
      teacher: 'Date and signature, teacher',
      management: 'Date and signature, school management',
    },
  },
};
