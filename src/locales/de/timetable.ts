import type { timetable as english } from '../en/timetable';

export const timetable: typeof english = {
  title: 'Stundenplan',
  slotCount: { one: '1 Termin', other: '%{count} Termine' },
  add: 'Termin hinzufügen',
  copyWeek: 'Erfasste Woche übernehmen',
  clear: 'Stundenplan leeren',
  clearTitle: 'Alle Termine löschen?',
  entriesStay: 'Zeit, die du schon bestätigt hast, bleibt erfasst.',
  repeats: 'Wiederholung',
  validFrom: 'Vorschlagen ab',
  currentWeek: 'Diese Woche ist',
  currentWeekHint: 'A und B wechseln jede Woche, auch in den Ferien.',
  rotations: {
    every: 'Jede Woche',
    a: 'A-Woche',
    b: 'B-Woche',
  },
  empty: {
    title: 'Ein Schultag, einmal tippen',
    message:
      'Trage Unterricht und Aufsichten einmal ein. Afterbell schlägt sie dir täglich vor, und nichts zählt, bevor du es bestätigst.',
    action: 'Ersten Termin anlegen',
  },
  editor: {
    newTitle: 'Neuer Termin',
    editTitle: 'Termin bearbeiten',
    weekday: 'Tag',
    weekdays: 'Tage',
    noWeekday: 'Wähle mindestens einen Tag.',
    conflict: 'Überschneidet sich mit %{name} am %{weekday}, %{times}.',
    currentWeek: 'Diese Woche ist eine %{week}. Das kannst du im Stundenplan ändern.',
    delete: 'Termin löschen',
    deleteTitle: 'Diesen Termin löschen?',
  },
  fromWeek: {
    title: 'Woche übernehmen',
    add: 'Eintragen',
    addCount: '%{count} eintragen',
    hint: 'Wähle, was sich wiederholt. Timer-Zeiten werden auf 5 Minuten gerundet.',
    conflict: 'Schon belegt',
    empty: {
      title: 'In dieser Woche ist nichts erfasst',
      message: 'Wähle eine andere Woche oder erfasse erst eine normale Woche.',
    },
  },
  suggestions: {
    title: 'Aus deinem Stundenplan',
    summary: {
      one: '1 Termin · %{duration} offen',
      other: '%{count} Termine · %{duration} offen',
    },
    confirmDay: 'Alle bestätigen',
    confirmDays: { one: '1 Tag bestätigen', other: '%{count} Tage bestätigen' },
    dismissDay: 'Alle verwerfen',
    confirm: '%{name}, %{times} bestätigen',
    dismiss: '%{name}, %{times} verwerfen',
    adjust: '%{name}, %{times} anpassen',
    confirmed: {
      one: '1 Termin erfasst (%{duration})',
      other: '%{count} Termine erfasst (%{duration})',
    },
    dismissed: { one: '1 Termin verworfen', other: '%{count} Termine verworfen' },
    halfDay: 'Du warst einen halben Tag abwesend. Verwirf, was ausgefallen ist.',
    halfDaysInWeek:
      'Du warst einen halben Tag abwesend. Wähle, welche Termine stattgefunden haben.',
    openDay: '%{weekday} öffnen',
  },
};
