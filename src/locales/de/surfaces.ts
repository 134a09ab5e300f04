import type { surfaces as english } from '../en/surfaces';

export const surfaces: typeof english = {
  stopTimer: 'Timer stoppen',
  todayTotal: 'Tagessumme',
  lockedHint: 'Öffne Afterbell, um Timer hier freizuschalten.',
  noCategories: 'Wähle in Afterbell deine Kategorien für den Schnellstart.',
  storageFailed: 'Deine Zeit konnte nicht geladen oder gespeichert werden. Öffne Afterbell.',
  notificationChannel: 'Laufender Timer',
  links: {
    total: 'Tagessumme: %{duration}',
    locked: 'Zum Starten per Link oder Kurzbefehl brauchst du Afterbell Plus.',
    unknown: 'Afterbell kennt diesen Link nicht. Es wurde nichts geändert.',
    unknownCategory: 'Die Kategorie wurde nicht gefunden. Es wurde nichts geändert.',
    archivedCategory: '%{name} ist archiviert. Es wurde nichts geändert.',
    alreadyRunning: '%{name} läuft bereits',
    notRunning: 'Es läuft kein Timer',
    startsInFuture: 'Der Beginn des Timers liegt in der Zukunft und muss erst korrigiert werden.',
    alreadyStopped: 'Dieser Timer ist schon gestoppt. Es wurde nichts geändert.',
  },
  intro: {
    title: 'Timer starten zwischen zwei Klassenzimmern',
    message: 'Deine ersten vier Schnellstart-Kategorien startest du, ohne Afterbell zu öffnen.',
    action: 'Kategorien ändern',
  },
  locked: {
    title: 'Timer, ohne die App zu öffnen',
    message:
      'Starte einen Timer per Widget, Uhr oder Stimme. Einen laufenden Timer zu stoppen ist immer kostenlos.',
  },
  phone: 'Smartphone',
  setup: 'So richtest du sie ein',
  ios: {
    name: 'iPhone',
    widget: {
      title: 'Home-Bildschirm',
      steps:
        'Halte den Home-Bildschirm gedrückt, tippe auf „Bearbeiten“ und „Widget hinzufügen“ und wähle Afterbell.',
    },
    lockScreen: {
      title: 'Sperrbildschirm',
      steps: 'Halte den Sperrbildschirm gedrückt, tippe auf „Anpassen“ und „Widgets hinzufügen“.',
    },
    liveActivity: {
      title: 'Live-Aktivität',
      steps:
        'Erscheint auf dem Sperrbildschirm und in der Dynamic Island, wenn du in der App einen Timer startest.',
    },
    voice: {
      title: 'Siri und Kurzbefehle',
      steps:
        'Sage „Starte %{name} in Afterbell“, „Stoppe den Timer in Afterbell“ oder „Tagessumme in Afterbell“.',
    },
    actionButton: {
      title: 'Aktionstaste',
      steps:
        'Öffne die Einstellungen, tippe auf „Aktionstaste“, streiche zu „Kurzbefehl“ und wähle einen von Afterbell.',
    },
    watch: {
      title: 'Apple Watch',
      steps:
        'Installiere Afterbell in der App „Watch“. Timer laufen auf der Uhr auch, wenn dein iPhone nicht in der Nähe ist.',
    },
    footer:
      'Jedes Tippen zählt ab dem Moment, in dem du tippst. Die anderen Widgets und die Live-Aktivität ziehen nach, sobald du Afterbell öffnest.',
  },
  android: {
    name: 'Android',
    widget: {
      title: 'Startbildschirm',
      steps:
        'Halte den Startbildschirm gedrückt, tippe auf „Widgets“ und ziehe Afterbell an seinen Platz.',
    },
    notification: {
      title: 'Benachrichtigung',
      steps:
        'Zeigt den laufenden Timer mit einer Stopp-Taste, sobald du Benachrichtigungen erlaubst.',
    },
    voice: {
      title: 'Google Assistant',
      steps:
        'Nur auf US-Englisch: „Open Afterbell and start %{name}“ oder „Open Afterbell and stop the timer“.',
    },
    footer: 'Solange ein Timer läuft, wird die Summe im Widget etwa alle 30 Minuten aktualisiert.',
  },
  appIcon: {
    title: 'App-Symbol',
    steps: 'Halte das Afterbell-Symbol gedrückt, um einen Timer zu starten oder zu stoppen.',
  },
  linkList: {
    title: 'Links',
    footer:
      'Kopiere einen Link in eine Automation auf deinem Smartphone oder auf ein NFC-Tag an der Klassentür.',
  },
};
