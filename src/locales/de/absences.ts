import type { absences as english } from '../en/absences';

export const absences: typeof english = {
  title: 'Abwesenheiten',
  add: 'Neue Abwesenheit',
  edit: 'Abwesenheit',
  periods: 'In diesem Schuljahr',
  days: { one: '%{number} Tag', other: '%{number} Tage' },
  daysHint: 'Nur Arbeitstage, auch künftige.',
  empty: {
    title: 'Noch keine Abwesenheiten',
    message: 'Trage Ferien, Urlaub und Krankheit ein, damit sie nicht als Minusstunden erscheinen.',
    action: 'Jetzt eintragen',
  },
  type: 'Art',
  firstDay: 'Erster Tag',
  lastDay: 'Letzter Tag',
  halfDay: 'Halber Tag',
  halfDayHint: 'An jedem dieser Tage',
  suggestHalfDay: 'Du hast an diesem Tag %{duration} erfasst. Warst du nur zum Teil abwesend?',
  useHalfDay: 'Als halben Tag eintragen',
  hasEntries: {
    one: 'An einem dieser Arbeitstage hast du Zeit erfasst. Sie zählt weiterhin.',
    other: 'An %{count} dieser Arbeitstage hast du Zeit erfasst. Sie zählt weiterhin.',
  },
  plannedBefore: 'Soll vorher',
  plannedAfter: 'Soll danach',
  effect: {
    credited: {
      one: '1 Arbeitstag. Die versäumte Zeit wird angerechnet und senkt deinen Saldo nicht.',
      other:
        '%{count} Arbeitstage. Die versäumte Zeit wird angerechnet und senkt deinen Saldo nicht.',
    },
    excused: {
      one: '1 Arbeitstag. Die freie Zeit wird von deinem Soll abgezogen.',
      other: '%{count} Arbeitstage. Die freie Zeit wird von deinem Soll abgezogen.',
    },
    covered: 'Für diese Zeit gilt schon eine andere Abwesenheit. Dein Soll bleibt gleich.',
    untracked: 'Das liegt vor dem Beginn deines Solls. Dein Saldo bleibt gleich.',
    noWorkdays: 'Kein Arbeitstag ist betroffen. Dein Soll bleibt gleich.',
  },
  scope: {
    title: 'Was geändert wird',
    day: 'Dieser Tag',
    period: 'Ganzer Zeitraum',
    dayHint: 'Teil von: %{period}. Die anderen Tage bleiben, wie sie sind.',
    periodHint: 'Ändert alle Tage von: %{period}.',
  },
  deletion: {
    period: {
      action: 'Abwesenheit löschen',
      title: 'Diese Abwesenheit löschen?',
      message: 'Die Tage zählen wieder wie üblich. Erfasste Zeit bleibt erhalten.',
    },
    day: {
      action: 'Diesen Tag entfernen',
      title: 'Diesen Tag aus der Abwesenheit entfernen?',
      message: 'Er zählt wieder wie üblich. Die anderen Tage und erfasste Zeit bleiben erhalten.',
    },
  },
  calendarLoadFailed: 'Der Kalender konnte nicht geladen werden.',
  missing: 'Diese Abwesenheit wurde gelöscht.',
  errors: {
    endBeforeStart: 'Der letzte Tag darf nicht vor dem ersten liegen.',
    tooLong: 'Eine Abwesenheit kann höchstens 10 Jahre dauern.',
  },
};
