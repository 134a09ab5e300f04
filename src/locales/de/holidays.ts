import type { holidays as english } from '../en/holidays';

export const holidays: typeof english = {
  add: 'Eintragen',
  submission: {
    add: {
      action: '%{count} eintragen',
      result: { one: '1 Abwesenheit eingetragen', other: '%{count} Abwesenheiten eingetragen' },
    },
    update: {
      action: '%{count} ändern',
      result: { one: '1 Abwesenheit geändert', other: '%{count} Abwesenheiten geändert' },
    },
    save: {
      action: '%{count} sichern',
      result: '%{count} Abwesenheiten eingetragen oder geändert',
    },
  },
  update: {
    startDate: 'Ändert den ersten Tag von %{previous} auf %{next}',
    endDate: 'Ändert den letzten Tag von %{previous} auf %{next}',
    dates: 'Ändert den Zeitraum, bisher %{previous}',
    type: 'Ändert die Art von %{previous} zu %{next}',
    keepStored: 'Bisherige Tage auch behalten',
  },
  kept: {
    one: 'Deine Auswahl von 1 Abwesenheit in einem anderen Schuljahr wird auch gesichert.',
    other:
      'Deine Auswahl von %{count} Abwesenheiten in einem anderen Schuljahr wird auch gesichert.',
  },
  keptInvalid:
    'Der Zeitraum von „%{name}“ in einem anderen Schuljahr ist ungültig. Gehe zurück und korrigiere ihn.',
  alreadyAdded: 'Schon eingetragen',
  setup: {
    title: 'Richte dein Schuljahr ein',
    message: 'Mit Ferien und Feiertagen stimmt dein Saldo das ganze Jahr.',
    dismiss: 'Diese Karte ausblenden',
    done: 'Erledigt',
    enteredDays: {
      one: '%{number} Arbeitstag eingetragen',
      other: '%{number} Arbeitstage eingetragen',
    },
    publicHoliday: { title: 'Feiertage eintragen', hint: 'Für dein Land und deine Region' },
    holiday: { title: 'Schulferien importieren', hint: 'Aus einer Kalenderdatei' },
    timetable: { title: 'Stundenplan anlegen', hint: 'Ein Schultag in einem Schritt' },
  },
  public: {
    title: 'Feiertage',
    loading: 'Feiertage werden geladen',
    loadFailed: 'Die Liste der Feiertage konnte nicht geladen werden.',
    country: 'Land',
    region: 'Region',
    district: 'Gebiet',
    choose: 'Auswählen',
    noArea: 'Keine Auswahl',
    search: 'Suchen',
    noMatch: 'Kein Treffer. Versuche den Namen in der Landessprache oder weniger Buchstaben.',
    noCountry: 'Wähle dein Land, um seine Feiertage zu sehen.',
    noDays:
      'Für dieses Schuljahr sind keine Feiertage bekannt. Du kannst sie als Abwesenheit eintragen.',
    nationwideOnly:
      'Diese Tage gelten im ganzen Land. Wähle deine Region, um auch ihre Feiertage zu erhalten.',
    attribution:
      'Feiertagsdaten aus date-holidays von commenthol und Mitwirkenden, auf Grundlage der Wikipedia, unter der Lizenz CC BY-SA 4.0. Vergleiche die Tage mit dem Kalender deiner Schule.',
  },
  import: {
    title: 'Schulferien',
    introTitle: 'Das ganze Jahr aus einer Datei',
    intro:
      'Die meisten Schulen und Ministerien bieten ihre Ferien als Kalenderdatei (.ics) an. Lade sie herunter und wähle sie hier aus. Sie bleibt auf diesem Gerät.',
    chooseFile: 'Datei wählen',
    chooseAnother: 'Andere Datei wählen',
    enterManually: 'Ferien von Hand eintragen',
    addAs: 'Eintragen als',
    checkDates: 'Prüfe den letzten Tag: Manche Dateien enden zu früh.',
    selectAll: 'Alle wählen',
    selectNone: 'Keine wählen',
    edit: '%{name} ändern',
    closeEditor: 'Ändern von %{name} beenden',
    mixedCalendar: 'Nur was nach Ferien aussieht, ist gewählt. Wähle die schulfreien Tage.',
    reading: 'Kalender wird gelesen …',
    skipped: {
      title: 'Übersprungen: %{name}',
      unnamed: 'ein Termin ohne Namen',
      more: 'Weitere übersprungen: %{count}',
      reasons: {
        unreadable: 'Das Datum ist nicht lesbar.',
        endBeforeStart: 'Das Ende liegt vor dem Beginn.',
        unsupportedRecurrence: 'Afterbell kennt die Regel für die Wiederholung nicht.',
        tooManyRepeats: 'Der Termin wiederholt sich zu oft.',
      },
    },
    allAdded: 'Für dieses Schuljahr ist schon alles aus dieser Datei eingetragen.',
    errors: {
      unreadable:
        'Die Datei konnte nicht gelesen werden. Speichere sie auf diesem Gerät und wähle sie erneut.',
      tooLarge:
        '„%{fileName}“ ist größer als 5 MB. Wähle einen Kalender, der nur die Ferien enthält.',
      notCalendar: 'Das ist keine Kalenderdatei. Wähle eine Datei mit der Endung .ics.',
      notUtf8:
        '„%{fileName}“ ist nicht als UTF-8 gespeichert, daher wären Umlaute falsch. Exportiere die Datei erneut oder speichere sie in einem Texteditor als UTF-8.',
      truncated: 'Das Ende der Kalenderdatei fehlt. Lade sie erneut herunter.',
      tooManyEvents:
        'Dieser Kalender hat im Zeitraum %{range} mehr als 5.000 Termine. Wähle einen, der nur die Ferien enthält.',
      noEvents:
        'Dieser Kalender hat im Zeitraum %{range} keine Termine. Wähle ein anderes Schuljahr oder eine andere Datei.',
    },
  },
};
