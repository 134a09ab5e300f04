import type { today as english } from '../en/today';

export const today: typeof english = {
  quickStart: 'Schnellstart',
  entries: 'Heute erfasst',
  empty: 'Noch keine Zeit erfasst – tippe zum Starten auf eine Kategorie.',
  emptyOnDesktop: 'Noch keine Zeit erfasst – wähle zum Starten eine Kategorie.',
  noQuickStart: {
    title: 'Keine Schnellstart-Kategorien',
    message: 'Wähle, welche Kategorien hier eine Kachel bekommen.',
    action: 'Kategorien wählen',
  },
  openDay: 'Tag öffnen',
  slots: {
    title: { one: '1 Termin offen', other: '%{count} Termine offen' },
    total: '%{duration} laut Stundenplan',
    shortTotal: '%{duration} insgesamt',
    confirm: 'Bestätigen',
    choose: 'Auswählen',
  },
  earlierDays: {
    message: 'Die bisherigen Tage dieser Woche sind leer und zählen deshalb als Minus.',
    fillIn: 'Nachtragen',
    countFromToday: 'Ab heute zählen',
  },
};
