import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  sections: {
    calendar: 'Kalender',
    appearance: 'Darstellung',
    about: 'Über Afterbell',
  },
  workingTime: 'Arbeitszeit',
  perWeek: '%{duration} pro Woche',
  absences: 'Abwesenheiten',
  absencesHint: 'Ferien, Urlaub und Krankheit',
  categories: 'Kategorien',
  timetable: 'Stundenplan',
  quickAccess: 'Schnellzugriff',
  reminders: 'Erinnerungen',
  backupAndImport: 'Backup und Import',
  general: 'Allgemein',
  generalHint: 'Darstellung, Datenschutz und Lizenzen',
  trackingStart: {
    title: 'Erfassung ab',
    hint: 'Erster Tag mit Soll',
    deletesSchedules: {
      one: 'Ein Beginn am %{date} löscht die Arbeitszeit, die davor endet. Deine Einträge bleiben.',
      other:
        'Ein Beginn am %{date} löscht die %{count} Arbeitszeiten, die davor enden. Deine Einträge bleiben.',
    },
    confirm: 'Trotzdem verschieben',
  },
  schoolYear: {
    title: 'Schuljahr ab',
    hint: 'Gilt für jedes Jahr',
    leapDay: 'Den 29. Februar gibt es nicht in jedem Jahr. Wähle einen anderen Tag.',
  },
  weekStart: 'Wochen laufen immer von Montag bis Sonntag.',
  appearances: {
    system: 'System',
    light: 'Hell',
    dark: 'Dunkel',
  },
  version: 'Version',
  schedules: {
    change: 'Arbeitszeit ändern',
    history: 'Verlauf',
    historyHint:
      'Für jeden Tag zählt die Arbeitszeit, die damals galt. Wähle eine, um sie zu bearbeiten.',
    since: 'Seit %{date}',
    from: 'Ab %{date}',
    load: '%{lessons} von %{fullLoad} Stunden',
  },
  scheduleEditor: {
    editTitle: 'Arbeitszeit bearbeiten',
    scope: 'Ab wann gilt sie?',
    fromDate: 'Ab einem Datum',
    fromDateHint: 'Frühere Wochen behalten ihr Soll',
    correction: 'Die aktuelle korrigieren',
    correctionHint: 'Ändert das Soll ab %{date}',
    validFrom: 'Gilt ab',
    replaces: 'Das ersetzt die Arbeitszeit, die bereits am %{date} beginnt.',
    endsBefore: 'Sie gilt bis %{date}. Danach gilt deine nächste Arbeitszeit.',
    movesTrackingStart: 'Damit beginnt auch deine Erfassung am %{date}.',
    dateTaken: 'An diesem Tag beginnt schon eine andere Arbeitszeit. Wähle einen anderen.',
    delete: 'Arbeitszeit löschen',
    deleteTitle: 'Diese Arbeitszeit löschen?',
    deleteMessage: 'Für ihre Tage gilt dann die vorherige Arbeitszeit. Deine Einträge bleiben.',
    deleteFirstMessage:
      'Dein Soll beginnt dann mit der nächsten Arbeitszeit. Deine Einträge bleiben.',
  },
  privacy: {
    title: 'Datenschutz',
    headline: 'Deine Stunden gehören dir',
    summary: 'Afterbell sammelt keine Daten über dich.',
    device: {
      title: 'Auf diesem Gerät gespeichert',
      text: 'Deine Einträge, Abwesenheiten und Einstellungen liegen auf diesem Gerät. Sein System-Backup kann sie enthalten.',
    },
    tracking: {
      title: 'Keine Anmeldung, kein Tracking',
      text: 'Es gibt keine Werbung, Analysen oder Absturzberichte. Weder wir noch deine Schule sehen deine Stunden.',
    },
    files: {
      title: 'Du entscheidest, was du teilst',
      text: 'Exporte und Backups gehen nur dorthin, wohin du sie schickst. Sie sind nicht verschlüsselt und können deine Notizen und Krankheitstage enthalten.',
    },
    purchases: {
      title: 'Käufe',
      text: 'Afterbell Plus läuft über deinen App-Store. Afterbell fragt dort, ob dein Abo aktiv ist, und sieht deine Zahlungsdaten nie. Unter Android kann Googles Bezahlsoftware technische Daten zu diesen Anfragen an Google senden, aber nie deine Stunden.',
    },
    reminders: {
      title: 'Erinnerungen',
      text: 'Dein Gerät plant sie selbst. Kein Server ist beteiligt.',
    },
    deletion: {
      title: 'Daten löschen',
      text: 'Beim Löschen werden Notiz oder Name und die Art einer Abwesenheit entfernt. Ein Vermerk bleibt, bei Einträgen mit den Zeiten. Deine früheren Backups enthalten weiterhin alles. Die automatische Kopie von Afterbell wird am nächsten Tag ersetzt, an dem du die App öffnest. Eine Kopie aus der Zeit vor einem Datenverlust oder eine Kopie beschädigter Daten bleibt, bis du sie in den Einstellungen löschst. Um alles von diesem Gerät zu entfernen, lösche die App oder im Browser ihre Websitedaten.',
    },
  },
  licences: {
    title: 'Lizenzen',
    introduction:
      'Afterbell baut auf der Arbeit anderer auf. Wähle einen Eintrag, um seine Lizenz zu lesen.',
    loadFailed: 'Die Bibliotheken konnten nicht geladen werden.',
    fontsAndData: 'Schriften und Daten',
    libraries: 'Bibliotheken',
    holidayData: 'Feiertagsdaten',
    holidayCredit:
      'Aus date-holidays von commenthol und Mitwirkenden, nach Artikeln der Wikipedia. Afterbell nutzt sie unverändert.',
    holidayLicence: 'Lizenz der Feiertagsdaten',
  },
};
