import type { catchUp as english } from '../en/catchUp';

export const catchUp: typeof english = {
  title: 'Nachtragen',
  daysWithoutHours: { one: '1 Tag ohne Stunden', other: '%{count} Tage ohne Stunden' },
  incompleteDays: { one: '1 Tag unvollständig', other: '%{count} Tage unvollständig' },
  noticeHint: { one: '%{date} nachtragen', other: 'Nachtragen ab %{date}' },
  missing: 'Fehlt in deinem Saldo',
  dayCount: { one: '1 Tag', other: '%{count} Tage' },
  allFillable: {
    one: 'Dein Stundenplan kann ihn füllen.',
    other: 'Dein Stundenplan kann alle füllen.',
  },
  someFillable: {
    one: 'Dein Stundenplan kann einen davon füllen.',
    other: 'Dein Stundenplan kann %{count} davon füllen.',
  },
  noneFillable: 'Ein Arbeitstag ohne Stunden zählt als Minus.',
  noHours: 'Keine Stunden · Soll %{duration}',
  recorded: '%{duration} schon erfasst',
  halfDay: 'Halber Tag abwesend',
  change: 'Ändern',
  away: 'Abwesend',
  didNotWork: 'Nicht gearbeitet',
  didNotWorkOnDays: 'An den %{count} Tagen ohne Stundenplan nicht gearbeitet',
  markedUnworked: { one: 'Der Tag bleibt ein Minus', other: '%{count} Tage bleiben ein Minus' },
  unworked: 'Du hast an diesem Tag nicht gearbeitet. Sein Soll bleibt ein Minus.',
  askAgain: 'Wieder nachfragen',
  done: { title: 'Alles nachgetragen', message: 'Kein vergangener Arbeitstag ist mehr offen.' },
};
