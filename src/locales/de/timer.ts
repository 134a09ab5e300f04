import type { timer as english } from '../en/timer';

export const timer: typeof english = {
  started: '%{name} gestartet',
  switched: 'Zu %{name} gewechselt',
  stopped: '%{name} gestoppt',
  stop: 'Stopp',
  start: '%{name} starten',
  stopNamed: '%{name} stoppen',
  since: 'Seit %{time}',
  editRunning: 'Laufenden Timer bearbeiten: %{name}, %{duration}',
  idleTitle: 'Kein Timer läuft',
  idleHint: 'Wähle eine Kategorie',
  correct: 'Korrigieren',
  confirmLength: 'Stimmt so',
  forgottenTitle: 'Timer vergessen?',
  runningFor: '%{duration} Std.',
  futureTitle: 'Der Beginn liegt in der Zukunft',
  inFuture: 'In der Zukunft',
  noClockTimes: 'Ohne Uhrzeit',
  overlap: '%{duration} zählt bei %{name}',
  overlapInCategory: '%{duration} zählt in einem anderen Eintrag für %{name}',
  notCounted: 'Über 24 Stunden, zählt nicht',
  forgottenRunning: '%{name} läuft schon %{duration}. Hast du das Stoppen vergessen?',
  forgottenEnded:
    'Der Timer für %{name} vom %{date} lief %{duration}. Hast du das Stoppen vergessen?',
  overLimit: '%{name} vom %{date} ist länger als 24 Stunden und zählt bis zur Korrektur 0:00.',
  moreLongEntries: {
    one: '1 weiterer Eintrag ist zu prüfen.',
    other: '%{count} weitere Einträge sind zu prüfen.',
  },
};
