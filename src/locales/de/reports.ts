import type { reports as english } from '../en/reports';

export const reports: typeof english = {
  range: {
    label: 'Zeitraum',
    modes: {
      week: 'Woche',
      otherWeek: 'Woche',
      month: 'Monat',
      schoolYear: 'Schuljahr',
      custom: 'Von–bis',
    },
    previous: {
      week: 'Vorherige Woche',
      month: 'Vorheriger Monat',
      schoolYear: 'Vorheriges Schuljahr',
    },
    next: {
      week: 'Nächste Woche',
      month: 'Nächster Monat',
      schoolYear: 'Nächstes Schuljahr',
    },
    from: 'Von',
    to: 'Bis',
    endBeforeStart: 'Der letzte Tag liegt vor dem ersten. Ändere eines der beiden Daten.',
    tooLong: 'Wähle einen Zeitraum von höchstens %{count} Jahren.',
  },
  chart: {
    title: 'Stunden pro Woche',
    dailyTitle: 'Stunden pro Tag',
    actual: 'Ist',
    weekLabel: 'KW%{number}',
    averaged: 'Jeder Balken zeigt den Wochenschnitt aus %{count} Wochen.',
    description: 'Balkendiagramm der Stunden pro Woche. Insgesamt %{actual} Ist, %{planned} Soll.',
    dailyDescription:
      'Balkendiagramm der Stunden pro Tag. Insgesamt %{actual} Ist, %{planned} Soll.',
    values: '%{actual} von %{planned}',
    averageValues: '%{values} pro Woche',
    previousBar: 'Vorheriger Balken',
    nextBar: 'Nächster Balken',
  },
  export: 'Exportieren',
  balanceToDate: 'Saldo bisher',
  percentage: '%{percentage}\u00a0%',
  categories: {
    title: 'Nach Kategorie',
    description: 'Kreisdiagramm: %{duration} nach Kategorie',
    empty:
      'In diesem Zeitraum ist nichts erfasst. Starte unter „Heute“ einen Timer oder wähle einen anderen Zeitraum.',
  },
  table: {
    title: 'Wochen im Detail',
    inProgress: 'Saldo bisher',
    credit: 'mit %{duration} Krank-Gutschrift',
    untracked: '%{duration} vor Beginn deines Solls',
  },
  locked: {
    title: 'Erweiterte Berichte',
    message:
      'Sieh den Verlauf deines Saldos, deine Stunden nach Ort, deine Arbeit am Abend, am Wochenende und in den Ferien sowie lange Tage und kurze Nächte.',
  },
  runningBalance: {
    title: 'Saldoverlauf',
    description:
      'Liniendiagramm des Saldos. Tiefster Stand %{lowest}, höchster %{highest}, letzter %{last}.',
  },
  noHours: 'Keine Stunden in diesem Zeitraum.',
  byPlace: 'Nach Ort',
  offHours: {
    title: 'Abende, Wochenenden und Ferien',
    eveningMinutes: 'Abends ab %{time}',
    weekendMinutes: 'Wochenenden',
    holidayMinutes: 'Ferien',
    footnote: 'Zu den Ferien zählen auch Feiertage und Urlaub. Eine Stunde kann mehrfach zählen.',
  },
  longHours: {
    title: 'Lange Tage und kurze Nächte',
    days: 'Tage über %{hours} Stunden',
    weeks: 'Wochen über %{hours} Stunden',
    rests: 'Nächte mit unter %{hours} Stunden Ruhe',
    showMore: 'Mehr anzeigen',
    footnote:
      'Gezählt wird die erfasste Zeit. Eine Woche zählt ganz, auch wenn sie über diesen Zeitraum hinausreicht.',
  },
};
