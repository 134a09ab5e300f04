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
    pdf: 'Summen, beide Diagramme, alle Wochen, Abwesenheiten und Zeilen für Unterschriften.',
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
  },
  options: {
    title: 'Zusätzlich aufnehmen',
    entries: 'Liste der Einträge',
    entriesHint: 'Jeweils mit Beginn und Ende',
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
  action: '%{format} exportieren',
  progress: 'Datei wird erstellt …',
  failed: 'Die Datei ließ sich nicht erstellen oder teilen. Prüfe, ob genug Speicher frei ist.',
  pdf: {
    title: 'Arbeitszeitnachweis',
    createdOn: 'Erstellt mit Afterbell am %{date}',
    unit: 'Stunden und Minuten',
    plannedSoFar: 'Soll bisher',
    wholePeriod: 'Ganzer Zeitraum: %{duration}',
    inProgress: 'Der Zeitraum läuft noch',
    untracked:
      '%{duration} der erfassten Zeit liegen vor dem Beginn des Solls und zählen nicht zum Saldo.',
    future:
      '%{duration} der erfassten Zeit sind für spätere Tage eingetragen und zählen noch nicht zum Saldo.',
    soFar:
      '„Soll bisher“ ist das Soll der Tage vor dem %{date} und der schon erfüllte Teil des Solls an diesem Tag.',
    soFarWithCredit:
      '„Soll bisher“ ist das Soll der Tage vor dem %{date}, der schon erfüllte Teil des Solls an diesem Tag und das Soll aller gutgeschriebenen Krankheitstage.',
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
      weeklyHours: '%{duration} Stunden pro Woche, gleichmäßig verteilt auf %{workdays}.',
      teachingLoad:
        '%{fullTime} Vollzeitstunden × %{lessons} von %{fullLoad} Deputatsstunden = %{duration} Stunden pro Woche, gleichmäßig verteilt auf %{workdays}.',
      absences:
        'Eine Abwesenheit, etwa in den Ferien oder an einem Feiertag, nimmt den ganzen oder halben Tag aus dem Soll. Der Saldo ist die erfasste Zeit abzüglich des Solls.',
      absenceTypes:
        'Ferien, Feiertage und Urlaub nehmen den ganzen oder halben Tag aus dem Soll. Ein Krankheitstag bleibt im Soll und wird gutgeschrieben. Der Saldo ist die erfasste und gutgeschriebene Zeit abzüglich des Solls.',
      none: 'Für diesen Zeitraum gilt kein Soll.',
    },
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
      timer: 'Timer',
      manual: 'Manuell',
      running: 'läuft',
      counted: 'Gezählt',
    },
    method: {
      title: 'So wurde die Zeit erfasst',
      timer: 'Mit dem Timer gemessen',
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
      teacher: 'Datum und Unterschrift der Lehrkraft',
      management: 'Datum und Unterschrift der Schulleitung',
    },
  },
};
