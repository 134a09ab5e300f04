import type { desktopApp as english } from '../en/desktopApp';

export const desktopApp: typeof english = {
  alreadyOpen: {
    title: 'Afterbell ist schon geöffnet',
    message:
      'Die App läuft immer nur in einem Tab oder Fenster. Wenn du sie hier verwendest, kommen deine Einträge und ein laufender Timer mit.',
    action: 'Hier verwenden',
    refused:
      'Im anderen Fenster gibt es ungespeicherte Änderungen. Speichere oder verwirf sie dort und versuche es dann erneut.',
    timedOut: 'Das andere Fenster reagiert nicht. Schließe es und versuche es dann erneut.',
  },
  floatingWindow: {
    title: 'Schwebendes Fenster',
    open: 'Schwebendes Fenster öffnen',
    close: 'Schwebendes Fenster schließen',
    unavailable:
      'Dieser Browser kann das schwebende Fenster nicht öffnen. Aktuelle Versionen von Chrome, Edge und Firefox am Computer können es.',
  },
  fields: {
    openCalendar: 'Im Kalender wählen: %{name}',
    invalidDate: 'Gib ein gültiges Datum ein, etwa %{example}.',
    invalidTime: 'Gib eine Uhrzeit ein, etwa %{example}.',
  },
  update: { message: 'Eine neue Version von Afterbell ist bereit.', action: 'Neu starten' },
  shortcuts: {
    title: 'Tastenkürzel',
    timerTitle: 'Tasten für den Timer',
    timerFooter:
      'Die Tasten 1 bis 9 folgen der Reihenfolge deiner Schnellstart-Kacheln. Dieselbe Taste stoppt den Timer wieder.',
    stop: 'Timer stoppen',
    commandTitle: 'Weitere Tasten',
    help: 'Diese Tastenkürzel zeigen',
    saveDialog: 'Im Dialog speichern',
    closeDialog: 'Dialog schließen oder zurück',
    controlKey: 'Strg',
    singleKeys: 'Kürzel mit einer Taste',
    singleKeysHint: 'Sie pausieren, während du tippst oder ein Dialog offen ist.',
    onPhone: 'Auf deinem Smartphone',
  },
};
