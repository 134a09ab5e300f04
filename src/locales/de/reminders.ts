import type { reminders as english } from '../en/reminders';

export const reminders: typeof english = {
  title: 'Timer-Erinnerung',
  hint: 'Wenn ein Timer 12 Stunden läuft',
  blocked: 'Mitteilungen sind für Afterbell ausgeschaltet. Erlaube sie, um erinnert zu werden.',
  openSettings: 'Einstellungen öffnen',
  daily: {
    title: 'Tägliche Erinnerung',
    hint: 'An Arbeitstagen ohne erfasste Zeit oder mit offenen Terminen',
    time: 'Erinnern um',
    notification: {
      title: 'Wie war dein Tag?',
      nothingRecorded: 'Für heute ist noch nichts erfasst. Trage jetzt deine Stunden ein.',
      slotsWaiting: 'Termine aus deinem Stundenplan sind offen. Bestätige sie jetzt.',
    },
  },
  notification: {
    title: 'Läuft dein Timer noch?',
    body: '%{name} läuft seit 12 Stunden. Hast du das Stoppen vergessen?',
  },
};
