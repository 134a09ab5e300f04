import type { reminders as english } from '../en/reminders';

export const reminders: typeof english = {
  title: 'Erinnerung',
  hint: 'Wenn ein Timer 12 Stunden läuft',
  blocked: 'Mitteilungen sind für Afterbell ausgeschaltet. Erlaube sie, um erinnert zu werden.',
  openSettings: 'Einstellungen öffnen',
  notification: {
    title: 'Läuft dein Timer noch?',
    body: '%{name} läuft seit 12 Stunden. Tippe, um ihn zu korrigieren.',
  },
};
