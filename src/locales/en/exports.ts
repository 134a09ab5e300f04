export const exports = {
  title: 'Export',
  format: 'Format',
  formats: { csv: 'CSV', pdf: 'PDF' },
  fileName: 'working-hours_%{fromDate}_%{toDate}',
  contents: {
    csvTitle: 'Table for a spreadsheet',
    csv: 'One row per entry: date, start, end, minutes, category, place and your note.',
    pdfTitle: 'Report to print and sign',
    pdf: 'Your balance, your average school week, charts, every week and lines for signatures.',
    later: '%{duration} is entered for a time that has not yet passed, and stays out.',
    notBegun: 'This period has not begun. Choose one that includes today or earlier days.',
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
    title: 'Name and personal statement',
    empty: 'Add your name, your school and a few words',
    personalStatement: 'Personal statement',
    statementPlaceholder: 'What should the reader take from this report?',
    statementHint: 'Printed on page one, and kept for your next report.',
  },
  sections: {
    title: 'Sections',
    includesPersonalStatement: 'Personal statement',
    includesLongHours: 'Long days',
    includesOffHours: 'Evenings and weekends',
    includesClasses: 'Classes',
    includesBudgets: 'Budgets',
    includesEntries: 'List of entries',
  },
  longList: {
    title: 'Create about %{count} pages?',
    message:
      'The list of entries fills about %{count} pages, which can take minutes and more memory than this device has. Choose a shorter period, or export the entries as CSV.',
    confirm: 'Create anyway',
  },
  options: {
    title: 'Private details',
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
  budget: {
    title: 'Export budget',
    fileName: 'budget_%{fromDate}_%{toDate}',
    contentsTitle: 'One page to print and sign',
    contents:
      'The hours used and left, the forecast, and the hours by month and category. It shows no balance, absences or notes.',
    deleted: 'This budget was deleted.',
  },
  action: 'Export %{format}',
  progress: 'Creating the file…',
  failed: 'The file could not be created or shared. Check that there is free storage.',
  pdf: {
    title: 'Working time report',
    createdOn: 'Created with Afterbell on %{date}',
    unit: 'Times are hours and minutes.',
    plannedSoFar: 'Planned so far',
    balanceSoFar: 'Balance so far',
    untracked:
      '%{duration} of the recorded time lies before the plan starts and is not in the balance.',
    soFar:
      'The period has not ended: it is counted up to %{date}, whose plan counts only as far as it is worked.',
    toGo: '%{duration} hours are still to go to meet the whole period’s plan.',
    summary: {
      over: '%{duration} hours more than planned',
      under: '%{duration} hours less than planned',
      even: 'Neither over nor under the plan',
    },
    schoolWeek: {
      title: 'Average school week',
      comparison: 'against %{planned} planned (%{difference})',
      basis: {
        one: 'From 1 whole week without holidays or absence.',
        other:
          'From %{count} whole weeks without holidays or absence, %{overCount} of them over the plan.',
      },
    },
    statement: {
      title: 'Balance statement',
      item: 'Item',
      before: 'Before %{date}',
      periodSoFar: 'This period so far',
      adjustment: 'Adjustment',
    },
    personalStatement: 'Personal statement',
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
      annualCalculation:
        '%{weekly} hours a week × (%{weekdays} weekdays − %{publicHolidays} public holidays − %{leaveDays} leave days) ÷ 5 = %{annual} hours a year.',
      weekly: {
        weeklyHours: '%{duration} hours a week, spread evenly over %{workdays}.',
        teachingLoad:
          '%{contract} full-time hours × %{lessons} of %{fullLoad} lessons = %{duration} hours a week, spread evenly over %{workdays}.',
      },
      annual: {
        weeklyHours:
          '%{contract} hours a year × 5 ÷ %{schoolDays} school days = %{duration} hours a school week, spread evenly over %{workdays}.',
        teachingLoad:
          '%{contract} full-time hours a year × 5 ÷ %{schoolDays} school days × %{lessons} of %{fullLoad} lessons = %{duration} hours a school week, spread evenly over %{workdays}.',
      },
      paused: 'No hours are planned.',
      absences:
        'An absence, such as school holidays or a public holiday, takes its day, or half of it, off the plan. The balance is recorded time less planned time.',
      absenceTypes:
        'Holidays, public holidays and leave take their day, or half of it, off the plan. A sick day stays in the plan and is credited. The balance is recorded and credited time less planned time.',
      none: 'No plan applies to this period.',
    },
    offHours: {
      share: '%{percentage}% of the recorded time',
      maskedHolidayMinutes: 'Holidays and absences',
      maskedFootnote:
        'Absences count if they last the whole day. An hour can count under more than one heading.',
    },
    longHours: {
      title: 'Long days, long weeks and short rests',
      footnote: 'Weeks and nights count whole, also where they reach beyond the period.',
      days: { period: 'Day', duration: 'Hours', extreme: 'Longest: %{duration}' },
      weeks: { period: 'Week', duration: 'Hours', extreme: 'Longest: %{duration}' },
      rests: { period: 'Night', duration: 'Rest', extreme: 'Shortest: %{duration}' },
    },
    budgets: {
      title: 'Budgets as of %{date}',
      name: 'Budget',
      kind: 'Type',
      standing: 'Standing',
      passed: 'The limit was passed on %{date}.',
      willPass: 'By the forecast, the limit will be passed on %{date}.',
    },
    budget: {
      title: 'Budget statement',
      used: 'hours used',
      usedOf: {
        target: 'hours used of a target of %{amount}',
        limit: 'hours used of a limit of %{amount}',
      },
      hours: '%{duration}',
      share: '%{duration} (%{percentage}% of the annual hours)',
      dayCount: 'Days on which it was used',
      asOf: 'Counted up to %{date}.',
      forecast:
        'The forecast adds the time entered for later and the timetable on the school days left.',
      byMonth: 'Hours by month',
      otherCategories: { one: '1 other category', other: '%{count} other categories' },
      methodTitle: 'How the time is counted',
      allCategories: 'The budget counts the time recorded in all categories.',
      someCategories: 'The budget counts only the time recorded in its own categories.',
    },
    classes: { title: 'Hours by class', className: 'Class', none: 'Without a class' },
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
      methods: { timer: 'Timer', timetable: 'Timetable', manual: 'By hand', import: 'Imported' },
      running: 'running',
      counted: 'Counted',
    },
    method: {
      title: 'How the time was recorded',
      timer: 'Measured with a timer',
      timetable: 'Confirmed from the timetable',
      import: 'Imported from a file',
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
      balance: 'balance %{balance}',
      teacher: 'Date and signature, teacher',
      management: 'Date and signature, school management',
    },
  },
};
