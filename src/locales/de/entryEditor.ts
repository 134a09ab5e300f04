import type { entryEditor as english } from '../en/entryEditor';

export const entryEditor: typeof english = {
  editTitle: 'Eintrag bearbeiten',
  runningTitle: 'Laufender Timer',
  duration: 'Dauer',
  units: {
    hours: { label: 'Stunden', symbol: 'Std.' },
    minutes: { label: 'Minuten', symbol: 'Min.' },
  },
  commonDurations: 'Übliche Längen',
  longDuration: 'Das sind über 12 Stunden. Prüfe die Stunden vor dem Sichern.',
  endsNextDay: 'Endet am Folgetag',
  endsOn: 'Endet am %{date}',
  stillRunning: 'Läuft noch',
  startedEarlier: 'Früher begonnen?',
  earlierBy: '−%{count} Min.',
  earlierBySpoken: '%{count} Minuten früher beginnen',
  notePlaceholder: 'Optional',
  saveAnyway: 'Trotzdem sichern',
  overlap:
    'Überschneidet sich mit %{names}. Du kannst trotzdem sichern; die gemeinsame Zeit (%{duration}) zählt einmal.',
  overlapHint: 'Zeit schon belegt',
  setEnd: 'Ende eintragen',
  forgotten:
    'Hast du das Stoppen vergessen? Dieser Timer lief durch die Nacht oder über 12 Stunden.',
  future: {
    ended: 'Diese Zeit liegt in der Zukunft. Sie zählt, sobald du sie sicherst.',
    running:
      'Dieser Timer beginnt in der Zukunft und zählt deshalb nicht. Vermutlich ging die Uhr falsch.',
    moveTo: 'Auf %{date} verschieben',
    startNow: 'Jetzt beginnen',
  },
  startAgain: 'Erneut starten',
  startAgainHint: 'Ein neuer Timer mit denselben Angaben',
  copy: {
    action: 'Auf Tage kopieren …',
    title: 'Auf Tage kopieren',
    hint: 'Wähle die Tage, die denselben Eintrag bekommen.',
    weekdays: 'Montag bis Freitag',
    summary: {
      one: 'Sichern legt eine Kopie an: %{dates}',
      other: 'Sichern legt %{count} Kopien an: %{dates}',
    },
    invalidDate: 'Diese Zeiten sind am %{date} wegen der Zeitumstellung nicht möglich.',
    done: { one: 'Auf 1 Tag kopiert', other: 'Auf %{count} Tage kopiert' },
    alreadyThere: 'Diese Tage haben den Eintrag schon',
  },
  delete: 'Eintrag löschen',
  deleteTitle: 'Diesen Eintrag löschen?',
  deleteMessage: 'Seine Zeit wird von deinen Summen abgezogen.',
  missing: {
    title: 'Diesen Eintrag gibt es nicht mehr',
    message: 'Er wurde gelöscht.',
  },
  errors: {
    noCategory: 'Lege zuerst in den Einstellungen eine Kategorie an.',
    skippedTime: 'Diese Uhrzeit gibt es an diesem Tag wegen der Zeitumstellung nicht.',
    endNotAfterStart: 'Das Ende muss nach dem Beginn liegen.',
    tooLong: 'Ein Eintrag darf höchstens 24 Stunden dauern.',
    startInFuture: 'Ein laufender Timer kann nicht in der Zukunft beginnen.',
    invalidDuration: 'Gib Stunden und Minuten als Zahlen ein.',
    zeroDuration: 'Gib mindestens 1 Minute ein.',
  },
};
