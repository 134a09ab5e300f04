import type { entryEditor as english } from '../en/entryEditor';

export const entryEditor: typeof english = {
  editTitle: 'Eintrag bearbeiten',
  runningTitle: 'Laufender Timer',
  duration: 'Dauer',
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
    'Dieser Timer hat 12 Stunden überschritten. Falls du das Stoppen vergessen hast, trage das echte Ende ein.',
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
    invalidDuration: 'Gib bis zu 24 Stunden ein, etwa 1:30 oder 0,75.',
  },
};
