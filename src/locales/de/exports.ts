import type { exports as english } from '../en/exports';

export const exports: typeof english = {
  title: 'Export',
  format: 'Format',
  formats: { csv: 'CSV', pdf: 'PDF' },
  fileName: 'Arbeitszeit_%{fromDate}_%{toDate}',
  contents: {
    csvTitle: 'Tabelle zum Weiterrechnen',
    csv: 'Eine Zeile je Eintrag: Datum, Beginn, Ende, Minuten, Kategorie, Ort und deine Notiz.',
    pdfTitle: 'Nachweis zum Ausdrucken',
    pdf: 'Dein Saldo, deine mittlere Schulwoche, Diagramme, alle Wochen und Zeilen für Unterschriften.',
    later: '%{duration} sind für eine Zeit eingetragen, die noch kommt, und bleiben außen vor.',
    notBegun: 'Dieser Zeitraum hat noch nicht begonnen. Wähle einen mit heute oder früheren Tagen.',
    total: {
      one: '1 Eintrag · %{duration} erfasst',
      other: '%{count} Einträge · %{duration} erfasst',
    },
    empty: 'In diesem Zeitraum ist nichts erfasst. Wähle einen anderen oder exportiere ihn leer.',
    overlap:
      'Einige Einträge überschneiden sich um insgesamt %{duration}. Diese Zeit zählt einmal, deshalb zeigen ihre Zeilen weniger als Ende minus Beginn.',
  },
  author: {
    teacherName: 'Dein Name',
    schoolName: 'Schule',
    placeholder: 'Optional',
    title: 'Name und Stellungnahme',
    empty: 'Ergänze Name, Schule und ein paar Worte',
    personalStatement: 'Stellungnahme',
    statementPlaceholder: 'Was soll die Schulleitung aus diesem Nachweis mitnehmen?',
    statementHint: 'Steht auf Seite eins und bleibt für den nächsten Nachweis gespeichert.',
  },
  sections: {
    title: 'Abschnitte',
    includesPersonalStatement: 'Stellungnahme',
    includesLongHours: 'Lange Tage',
    includesOffHours: 'Abende, Wochenenden',
    includesClasses: 'Klassen',
    includesBudgets: 'Budgets',
    includesEntries: 'Liste der Einträge',
  },
  longList: {
    title: 'Etwa %{count} Seiten erstellen?',
    message:
      'Die Liste der Einträge füllt etwa %{count} Seiten. Das kann Minuten dauern und mehr Speicher brauchen, als dieses Gerät hat. Wähle einen kürzeren Zeitraum oder exportiere die Einträge als CSV.',
    confirm: 'Trotzdem erstellen',
  },
  options: {
    title: 'Private Angaben',
    notes: 'Notizen',
    notesHint: 'So, wie du sie geschrieben hast',
    absenceTypes: 'Art der Abwesenheit',
    absenceTypesHint: 'Zeigt, wann du krank warst',
    masked:
      'Ohne die Art sehen alle Abwesenheiten gleich aus. Krankheitstage werden vom Soll abgezogen, dein Saldo bleibt also gleich.',
  },
  locked: {
    title: 'Ein Nachweis für die Schulleitung',
    message:
      'Das PDF zeigt deine Summen, Diagramme, Wochen und Abwesenheiten, fertig zum Drucken und Unterschreiben. CSV ist immer kostenlos.',
  },
  budget: {
    title: 'Budget exportieren',
    fileName: 'Budget_%{fromDate}_%{toDate}',
    contentsTitle: 'Eine Seite zum Unterschreiben',
    contents:
      'Genutzte und übrige Stunden, die Prognose und die Stunden nach Monat und Kategorie. Saldo, Abwesenheiten und Notizen stehen nicht darauf.',
    deleted: 'Dieses Budget wurde gelöscht.',
  },
  action: '%{format} exportieren',
  progress: 'Datei wird erstellt …',
  failed: 'Die Datei ließ sich nicht erstellen oder teilen. Prüfe, ob genug Speicher frei ist.',
  pdf: {
    title: 'Arbeitszeitnachweis',
    createdOn: 'Erstellt mit Afterbell am %{date}',
    unit: 'Zeiten in Stunden und Minuten.',
    plannedSoFar: 'Soll bisher',
    balanceSoFar: 'Saldo bisher',
    untracked:
      '%{duration} der erfassten Zeit liegen vor dem Beginn des Solls und zählen nicht zum Saldo.',
    soFar:
      'Der Zeitraum läuft noch: Gezählt wird bis zum %{date}, dessen Soll nur so weit zählt, wie es erfüllt ist.',
    toGo: 'Bis zum Soll des ganzen Zeitraums fehlen noch %{duration} Stunden.',
    summary: {
      over: '%{duration} Stunden über dem Soll',
      under: '%{duration} Stunden unter dem Soll',
      even: 'Weder über noch unter dem Soll',
    },
    schoolWeek: {
      title: 'Durchschnittliche Schulwoche',
      comparison: 'bei einem Soll von %{planned} (%{difference})',
      basis: {
        one: 'Aus 1 ganzen Woche ohne Ferien oder Abwesenheit.',
        other:
          'Aus %{count} ganzen Wochen ohne Ferien oder Abwesenheit, davon %{overCount} über dem Soll.',
      },
    },
    statement: {
      title: 'Stundenkonto',
      item: 'Posten',
      before: 'Vor dem %{date}',
      periodSoFar: 'Dieser Zeitraum bisher',
      adjustment: 'Saldobuchung',
    },
    personalStatement: 'Stellungnahme',
    recordedAndCredited: 'Erfasst und gutgeschrieben',
    period: 'Zeitraum',
    hours: 'Stunden',
    share: 'Anteil',
    total: 'Summe',
    byCategory: 'Stunden nach Kategorie',
    noTime: 'In diesem Zeitraum wurde keine Zeit erfasst.',
    plan: {
      title: 'So wird das Soll berechnet',
      from: 'Ab %{date}:',
      annualCalculation:
        '%{weekly} Wochenstunden × (%{weekdays} Wochentage − %{publicHolidays} Feiertage − %{leaveDays} Urlaubstage) ÷ 5 = %{annual} Stunden im Jahr.',
      weekly: {
        weeklyHours: '%{duration} Stunden pro Woche, gleichmäßig verteilt auf %{workdays}.',
        teachingLoad:
          '%{contract} Vollzeitstunden × %{lessons} von %{fullLoad} Deputatsstunden = %{duration} Stunden pro Woche, gleichmäßig verteilt auf %{workdays}.',
      },
      annual: {
        weeklyHours:
          '%{contract} Stunden im Jahr × 5 ÷ %{schoolDays} Schultage = %{duration} Stunden pro Schulwoche, gleichmäßig verteilt auf %{workdays}.',
        teachingLoad:
          '%{contract} Vollzeitstunden im Jahr × 5 ÷ %{schoolDays} Schultage × %{lessons} von %{fullLoad} Deputatsstunden = %{duration} Stunden pro Schulwoche, gleichmäßig verteilt auf %{workdays}.',
      },
      paused: 'Es gilt kein Soll.',
      absences:
        'Eine Abwesenheit, etwa in den Ferien oder an einem Feiertag, nimmt den ganzen oder halben Tag aus dem Soll. Der Saldo ist die erfasste Zeit abzüglich des Solls.',
      absenceTypes:
        'Ferien, Feiertage und Urlaub nehmen den ganzen oder halben Tag aus dem Soll. Ein Krankheitstag bleibt im Soll und wird gutgeschrieben. Der Saldo ist die erfasste und gutgeschriebene Zeit abzüglich des Solls.',
      none: 'Für diesen Zeitraum gilt kein Soll.',
    },
    offHours: {
      share: '%{percentage} % der erfassten Zeit',
      maskedHolidayMinutes: 'Ferien und Abwesenheiten',
      maskedFootnote:
        'Es zählen nur ganztägige Abwesenheiten. Eine Stunde kann in mehreren Spalten zählen.',
    },
    longHours: {
      title: 'Lange Tage, lange Wochen und kurze Ruhezeiten',
      footnote: 'Wochen und Nächte zählen ganz, auch wenn sie über den Zeitraum hinausreichen.',
      days: { period: 'Tag', duration: 'Std.', extreme: 'Längster: %{duration}' },
      weeks: { period: 'Woche', duration: 'Std.', extreme: 'Längste: %{duration}' },
      rests: { period: 'Nacht', duration: 'Ruhe', extreme: 'Kürzeste: %{duration}' },
    },
    budgets: {
      title: 'Budgets, Stand %{date}',
      name: 'Budget',
      kind: 'Art',
      standing: 'Stand',
      passed: 'Die Grenze wurde am %{date} überschritten.',
      willPass: 'Laut Prognose wird die Grenze am %{date} überschritten.',
    },
    budget: {
      title: 'Budgetnachweis',
      used: 'Stunden genutzt',
      usedOf: {
        target: 'Stunden genutzt, bei einem Ziel von %{amount}',
        limit: 'Stunden genutzt, bei einer Grenze von %{amount}',
      },
      hours: '%{duration}',
      share: '%{duration} (%{percentage} % der Jahresstunden)',
      dayCount: 'Tage mit erfasster Zeit',
      asOf: 'Stand: %{date}.',
      forecast:
        'Die Prognose addiert die für später eingetragene Zeit und den Stundenplan der übrigen Schultage.',
      byMonth: 'Stunden nach Monat',
      otherCategories: { one: '1 weitere Kategorie', other: '%{count} weitere Kategorien' },
      methodTitle: 'So wird gezählt',
      allCategories: 'Das Budget zählt die erfasste Zeit aller Kategorien.',
      someCategories: 'Das Budget zählt nur die erfasste Zeit seiner eigenen Kategorien.',
    },
    classes: { title: 'Stunden nach Klasse', className: 'Klasse', none: 'Ohne Klasse' },
    weeks: { title: 'Wochen', week: 'KW', absentDays: 'Tage abwesend' },
    absences: {
      title: 'Abwesenheiten an Arbeitstagen',
      absence: 'Abwesenheit',
      wholeDay: 'Ganztägig',
      halfDay: 'Halbtägig',
      none: 'In diesem Zeitraum gibt es keine Abwesenheiten an Arbeitstagen.',
    },
    entries: {
      title: 'Einträge',
      source: 'Quelle',
      methods: { timer: 'Timer', timetable: 'Stundenplan', manual: 'Manuell', import: 'Import' },
      running: 'läuft',
      counted: 'Gezählt',
    },
    method: {
      title: 'So wurde die Zeit erfasst',
      timer: 'Mit dem Timer gemessen',
      timetable: 'Aus dem Stundenplan bestätigt',
      import: 'Aus einer Datei importiert',
      manual: 'Von Hand eingetragen oder korrigiert',
      rules:
        'Gezählt wird in ganzen Minuten. Überschneiden sich Einträge, zählt jede Minute einmal. Arbeit nach Mitternacht zählt für den Tag, an dem sie geleistet wurde.',
      overLimit: {
        one: '1 Eintrag ist länger als 24 Stunden und wird nicht gezählt.',
        other: '%{count} Einträge sind länger als 24 Stunden und werden nicht gezählt.',
      },
    },
    signatures: {
      total: '%{duration} Stunden erfasst',
      balance: 'Saldo %{balance}',
      teacher: 'Datum und Unterschrift der Lehrkraft',
      management: 'Datum und Unterschrift der Schulleitung',
    },
  },
};
