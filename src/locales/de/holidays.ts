import type { holidays as english } from '../en/holidays';

export const holidays: typeof english = {
  add: 'Eintragen',
  addCount: '%{count} eintragen',
  added: { one: '1 Abwesenheit eingetragen', other: '%{count} Abwesenheiten eingetragen' },
  alreadyAdded: 'Schon eingetragen',
  setup: {
    title: 'Richte dein Schuljahr ein',
    message: 'Mit Ferien und Feiertagen stimmt dein Saldo das ganze Jahr.',
    dismiss: 'Diese Karte ausblenden',
    done: 'Erledigt',
    publicHoliday: { title: 'Feiertage eintragen', hint: 'Für dein Land und deine Region' },
    holiday: { title: 'Schulferien importieren', hint: 'Aus einer Kalenderdatei' },
    timetable: { title: 'Stundenplan anlegen', hint: 'Einmal tippen, Schultag erfasst' },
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
    mixedCalendar: 'Dieser Kalender hat viele Termine. Wähle nur die schulfreien Tage.',
    allAdded: 'Für dieses Schuljahr ist schon alles aus dieser Datei eingetragen.',
    errors: {
      unreadable:
        'Die Datei konnte nicht gelesen werden. Speichere sie auf diesem Gerät und wähle sie erneut.',
      tooLarge: 'Die Datei ist größer als 5 MB. Wähle einen Kalender, der nur die Ferien enthält.',
      notCalendar: 'Das ist keine Kalenderdatei. Wähle eine Datei mit der Endung .ics.',
      corrupt: 'Die Kalenderdatei ist beschädigt oder unvollständig. Lade sie erneut herunter.',
      unsupportedRecurrence:
        'Ein Termin wiederholt sich mehrmals am Tag oder nach einer Regel, die Afterbell nicht kennt. Wähle einen Kalender, der nur die Ferien enthält.',
      tooManyEvents:
        'Dieser Kalender hat zu viele Termine oder Wiederholungen. Wähle einen, der nur die Ferien enthält.',
      noEvents:
        'Dieser Kalender hat im Zeitraum %{range} keine Termine. Wähle ein anderes Schuljahr oder eine andere Datei.',
    },
  },
};
