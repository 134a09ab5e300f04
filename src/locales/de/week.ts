import type { week as english } from '../en/week';

export const week: typeof english = {
  previous: 'Vorherige Woche',
  next: 'Nächste Woche',
  thisWeek: 'Zurück zu dieser Woche',
  dayOff: 'Frei',
  noPlan: 'Noch kein Soll',
  absences: 'Abwesenheiten',
  byCategory: 'Nach Kategorie',
  addAbsence: 'Abwesenheit eintragen',
  entries: 'Einträge',
  gap: 'Lücke %{times}',
  fillGap: 'Zeit für die Lücke %{times} nachtragen',
  calendar: {
    addTime: 'Zeit am %{weekday} nachtragen, %{times}',
    empty: 'Noch keine Stunden. Wähle eine freie Zeit im Kalender, um welche einzutragen.',
    until: 'Bis %{time}',
    unconfirmed: 'Zu bestätigen',
  },
  emptyDay: {
    title: 'An diesem Tag ist nichts erfasst',
    message: 'Trage nach, was du in der Schule oder zu Hause gearbeitet hast.',
    action: 'Arbeitszeit eintragen',
  },
};
