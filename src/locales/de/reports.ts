import type { reports as english } from '../en/reports';

export const reports: typeof english = {
  range: {
    label: 'Zeitraum',
    modes: {
      week: 'Woche',
      otherWeek: 'Woche',
      month: 'Monat',
      schoolYear: 'Schuljahr',
      custom: 'Eigener',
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
    actual: 'Ist',
    weekLabel: 'KW%{number}',
    averaged: 'Jeder Balken zeigt den Wochenschnitt aus %{count} Wochen.',
  },
};
