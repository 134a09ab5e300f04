import type { imports as english } from '../en/imports';

export const imports: typeof english = {
  title: 'Stunden importieren',
  settingsHint: 'Aus einer Tabelle oder einer anderen App',
  intro: {
    title: 'Nimm deine Stunden mit',
    message:
      'Wähle eine CSV-Datei aus einer Tabelle, Toggl Track, Clockify, Kimai, Simple Time Tracker oder Afterbell. Du siehst ihren Inhalt, bevor sich etwas ändert.',
  },
  chooseFile: 'Datei wählen',
  chooseAnotherFile: 'Andere Datei wählen',
  done: 'Fertig',
  formats: {
    afterbell: 'Export aus Afterbell',
    toggl: 'Export aus Toggl Track',
    clockify: 'Export aus Clockify',
    kimai: 'Export aus Kimai',
    simpleTimeTracker: 'Export aus Simple Time Tracker',
    spreadsheet: 'Tabelle',
  },
  errors: {
    workbook:
      'Das ist eine Arbeitsmappe, keine CSV-Datei. Öffne sie in deinem Tabellenprogramm, wähle „Speichern unter“ oder „Exportieren“ und als Typ „CSV UTF-8“.',
    notUtf8:
      'Die Umlaute dieser Datei kämen verstümmelt an. Öffne sie in deinem Tabellenprogramm, wähle „Speichern unter“ oder „Exportieren“ und als Typ „CSV UTF-8“.',
    tooLarge:
      'Die Datei ist größer als 20 MB. Exportiere kürzere Zeiträume und importiere sie nacheinander.',
    tooManyRows:
      'Die Datei hat mehr als 100.000 Zeilen. Exportiere kürzere Zeiträume und importiere sie nacheinander.',
    empty: 'Die Datei enthält keine Zeilen zum Importieren. Wähle eine andere.',
    unreadable:
      'Die Datei ließ sich nicht lesen. Speichere eine Kopie auf diesem Gerät und wähle diese.',
  },
  columns: {
    title: 'Spalten',
    required:
      'Gib an, was in den Spalten steht. Nötig sind ein Datum und entweder Beginn und Ende oder eine Dauer.',
    unnamed: 'Spalte %{number}',
    ignored: 'Auslassen',
    continue: 'Vorschau zeigen',
    roles: {
      date: 'Datum',
      start: 'Beginn',
      end: 'Ende',
      secondStart: 'Zweiter Beginn',
      secondEnd: 'Zweites Ende',
      endDate: 'Enddatum',
      hours: 'Stunden',
      minutes: 'Minuten',
      break: 'Pause',
      category: 'Kategorie',
      note: 'Notiz',
      place: 'Ort',
      className: 'Klasse',
    },
  },
  dateOrder: {
    title: 'Welches Datum ist %{cell}?',
    message:
      'Die Datumsangaben dieser Datei lassen sich auf zwei Arten lesen. Deine Antwort gilt für alle.',
    row: 'Datum',
    reading: '%{cell} ist der %{date}',
  },
  classColumn: { title: 'Klasse', none: 'Keine Klasse', from: 'Aus „%{name}“' },
  summary: {
    new: 'Neu',
    existing: 'Schon da',
    skipped: 'Ausgelassen',
    onlyNotes: 'Keine neuen Stunden, nur Notizen',
    nothingNew: 'Nichts Neues zu importieren',
  },
  categories: {
    title: 'Kategorien',
    source: '„%{name}“',
    unnamed: 'Zeilen ohne Kategorie',
    new: 'Neue Kategorie',
  },
  skipped: {
    title: 'Ausgelassene Zeilen',
    count: { one: '1 Zeile ausgelassen', other: '%{count} Zeilen ausgelassen' },
    line: 'Zeile %{number}',
    first: 'Zeile %{number}: %{reason}',
    hint: 'Korrigiere diese Zeilen und importiere die Datei noch einmal. Nichts wird doppelt angelegt.',
    reasons: {
      noDate: 'Kein Datum',
      invalidDate: 'Das Datum ist nicht lesbar',
      invalidTime: 'Beginn oder Ende ist nicht lesbar',
      invalidDuration: 'Die Dauer ist nicht lesbar',
      skippedTime: 'Die Uhrzeit fiel bei der Zeitumstellung aus',
      noStart: 'Weder Beginn noch Dauer',
      noEnd: 'Weder Ende noch Dauer',
      noLength: 'Keine Arbeitszeit',
      tooLong: 'Länger als 24 Stunden',
      onRecordedDate: 'Der Tag hat schon Einträge mit Uhrzeit',
    },
  },
  recordedDates: {
    title: 'Auch an erfassten Tagen',
    hint: {
      one: '1 Zeile ohne Uhrzeit könnte doppelt zählen',
      other: '%{count} Zeilen ohne Uhrzeit könnten doppelt zählen',
    },
  },
  breaks: {
    title: 'Pausen abziehen',
    hint: 'Eine Zeile mit Pause zählt dann als Dauer, und ihre Uhrzeiten stehen in der Notiz',
  },
  notes: {
    hint: {
      one: '1 Zeile ist schon da, aber ohne ihre Notiz. Die Notiz wird in deinem Eintrag ergänzt.',
      other:
        '%{count} Zeilen sind schon da, aber ohne ihre Notizen. Die Notizen werden in deinen Einträgen ergänzt.',
    },
    action: { one: '1 Notiz ergänzen', other: '%{count} Notizen ergänzen' },
    added: { one: '1 Notiz ergänzt', other: '%{count} Notizen ergänzt' },
  },
  tooManyNames:
    'Das ergäbe %{count} neue Kategorien, möglich sind %{limit}. Die Kategorie-Spalte enthält vermutlich Notizen.',
  chooseCategoryColumn: 'Andere Spalte wählen',
  truncatedNotes: {
    one: '1 Notiz wird auf %{limit} Zeichen gekürzt.',
    other: '%{count} Notizen werden auf %{limit} Zeichen gekürzt.',
  },
  trackingStart: { title: 'Ab %{date} zählen', effect: 'Saldo %{before} wird zu %{after}' },
  action: { one: '1 Eintrag importieren', other: '%{count} Einträge importieren' },
  importing: 'Deine Stunden werden importiert …',
  imported: { one: '1 Eintrag importiert', other: '%{count} Einträge importiert' },
  history: {
    title: 'Frühere Importe',
    entries: { one: '1 Eintrag', other: '%{count} Einträge' },
    notes: { one: '1 Notiz', other: '%{count} Notizen' },
    undo: 'Import von %{fileName} zurücknehmen',
    confirmTitle: 'Import zurücknehmen?',
    confirmMessage: {
      one: 'Der Eintrag aus %{fileName} wird gelöscht, auch wenn du ihn bearbeitet hast. Du kannst die Datei erneut importieren.',
      other:
        'Die %{count} Einträge aus %{fileName} werden gelöscht, auch bearbeitete. Du kannst die Datei erneut importieren.',
    },
    removesNotes: {
      one: 'Die ergänzte Notiz wird entfernt, wenn du sie nicht geändert hast.',
      other: 'Die %{count} ergänzten Notizen werden entfernt, wenn du sie nicht geändert hast.',
    },
    restoresStart: 'Dein Saldo zählt wieder ab %{date}.',
    confirm: 'Zurücknehmen',
    undone: 'Import zurückgenommen',
  },
};
