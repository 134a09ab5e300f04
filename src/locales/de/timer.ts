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
  idleHint: 'Tippe auf eine Kategorie',
  correct: 'Korrigieren',
  overTwelveHours: 'Über 12 Stunden',
  notCounted: 'Über 24 Stunden, zählt nicht',
  forgottenRunning: '%{name} läuft seit über 12 Stunden. Hast du das Stoppen vergessen?',
  forgottenEnded: 'Der Timer für %{name} vom %{date} lief über 12 Stunden. Prüfe sein Ende.',
  overLimit: '%{name} vom %{date} ist länger als 24 Stunden und zählt bis zur Korrektur 0:00.',
  moreLongEntries: {
    one: '1 weiterer Eintrag ist zu prüfen.',
    other: '%{count} weitere Einträge sind zu prüfen.',
  },
};
