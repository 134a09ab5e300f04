import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  title: 'Sync',
  unavailable: 'Diese Version hat keinen Sync-Server. Nutze für einen Gerätewechsel ein Backup.',
  enterCode: 'Code eingeben',
  alreadyUsing: 'Ich nutze Afterbell schon',
  startWithoutSync: 'Ohne Sync starten',
  dismiss: 'Ausblenden',
  sharedPlus: 'Gilt auf deinen verbundenen Geräten',
  stillArriving: 'Deine Stunden werden noch geladen. Die Summen sind unvollständig.',
  unreadableRows: {
    one: '1 Datensatz auf dem Server war beschädigt. Deine eigene Fassung bleibt erhalten, alles andere ist abgeglichen.',
    other:
      '%{count} Datensätze auf dem Server waren beschädigt. Deine eigenen Fassungen bleiben erhalten, alles andere ist abgeglichen.',
  },
  states: {
    notSetUp: {
      title: 'Nicht eingerichtet',
      message:
        'Dieselben Stunden auf Smartphone, Tablet und Computer. Sie werden verschlüsselt, bevor sie dieses Gerät verlassen, und du brauchst weder E-Mail-Adresse noch Passwort.',
    },
    locked: {
      title: 'Nur mit Afterbell Plus',
      message:
        'Der Sync hält deine Stunden auf all deinen Geräten gleich. Ein Abo auf einem verbundenen Gerät genügt.',
    },
    off: {
      title: 'Ausgeschaltet',
      message: 'Änderungen bleiben auf diesem Gerät, bis du den Sync wieder einschaltest.',
    },
    downloading: {
      title: 'Deine Stunden werden geladen',
      message: 'Wenn du Afterbell schließt, geht es beim nächsten Öffnen weiter.',
    },
    uploading: {
      title: 'Deine Stunden werden gesendet',
      message: 'Du kannst Afterbell währenddessen weiter nutzen.',
    },
    changingCode: {
      title: 'Der Code wird geändert',
      message: 'Der alte Code wird ungültig, sobald deine Stunden unter dem neuen gesendet sind.',
    },
    syncing: {
      title: 'Wird abgeglichen …',
      message: 'Afterbell sucht nach Änderungen von deinen anderen Geräten.',
    },
    synced: {
      title: 'Auf dem neuesten Stand',
      message: 'Auf diesem Gerät verschlüsselt. Der Server kann deine Stunden nicht lesen.',
    },
    offline: {
      title: 'Offline',
      message:
        'Der Sync hat keine Verbindung. Änderungen sind auf diesem Gerät gespeichert und werden später abgeglichen.',
    },
    failed: {
      title: 'Der Sync ist gestört',
      message:
        'Der Sync hat nicht geklappt. Deine Stunden sind auf diesem Gerät sicher, und Afterbell versucht es weiter.',
    },
    overQuota: {
      title: 'Der Speicher ist voll',
      message:
        'Der Server hat keinen Platz für weitere Stunden. Neue sind auf diesem Gerät sicher, erreichen aber deine anderen nicht. Sichere sie mit einem Backup.',
    },
    needsUpdate: {
      title: 'Aktualisiere Afterbell',
      message:
        'Ein anderes Gerät nutzt ein neueres Afterbell. Aktualisiere es hier, damit der Sync weitergeht. Deine Änderungen bleiben bis dahin erhalten.',
    },
    codeChanged: {
      title: 'Der Code wurde geändert',
      message:
        'Der Sync-Code wurde auf einem anderen Gerät geändert. Gib den neuen ein, um wieder abzugleichen. Deine Stunden sind noch da.',
    },
    deleted: {
      title: 'Sync-Daten wurden gelöscht',
      message:
        'Deine Sync-Daten wurden vom Server gelöscht, daher gleicht dieses Gerät nichts mehr ab. Deine Stunden sind noch da.',
    },
    keyMissing: {
      title: 'Gib deinen Code erneut ein',
      message:
        'Dein Sync-Code ist in keinem Geräte-Backup enthalten. Gib ihn ein, um wieder abzugleichen. Deine Stunden sind noch da.',
    },
  },
  progress: { download: '%{done} von %{total} empfangen', upload: '%{done} von %{total} gesendet' },
  switch: {
    title: 'Dieses Gerät abgleichen',
    noAccount: 'Erst nach dem Einrichten',
    locked: 'Geht mit Afterbell Plus weiter',
  },
  addDevice: {
    title: 'Gerät hinzufügen',
    instruction:
      'Wähle auf dem anderen Gerät „Ich nutze Afterbell schon“ oder in den Einstellungen unter Sync „Code eingeben“ und tippe diesen Code ein.',
  },
  code: {
    hidden: 'Der Code ist verborgen',
    show: 'Code zeigen',
    hide: 'Verbergen',
    copy: 'Kopieren',
    copied: 'Kopiert',
    copyFailed: 'Der Code konnte nicht kopiert werden. Zeige ihn an und schreibe ihn auf.',
    warning: 'Wer ihn hat, kann deine Stunden sehen und ändern.',
    keep: 'Schreibe ihn auf oder speichere ihn in deinem Passwort-Manager. Niemand kann ihn für dich wiederherstellen.',
    confirmKept: 'Ich habe den Code notiert',
  },
  setUp: {
    title: 'Sync einrichten',
    headline: 'Bewahre diesen Code auf',
    message:
      'Er verbindet deine Geräte und ist der einzige Weg zu deinen Stunden, falls du alle Geräte verlierst.',
  },
  changeCode: {
    title: 'Code ändern',
    subtitle: 'Nach Verlust eines Geräts',
    headline: 'Bewahre den neuen Code auf',
    message:
      'Der alte Code wird ungültig. Deine anderen Geräte behalten ihre Stunden und gleichen wieder ab, sobald du dort den neuen Code eingibst.',
  },
  unlinkDevice: {
    title: 'Dieses Gerät trennen',
    subtitle: 'Deine anderen Geräte gleichen weiter ab',
    prompt: 'Dieses Gerät trennen?',
    message:
      'Es behält seine Stunden, gleicht aber nichts mehr ab und teilt Afterbell Plus nicht mehr. Zum erneuten Verbinden brauchst du den Code.',
    confirm: 'Trennen',
    done: 'Dieses Gerät ist getrennt',
  },
  deleteSyncedData: {
    title: 'Sync-Daten löschen',
    subtitle: 'Deine Geräte behalten ihre Stunden',
    prompt: 'Sync-Daten löschen?',
    message:
      'Alles wird vom Server entfernt, und der Code wird ungültig. Jedes Gerät behält seine Stunden, gleicht aber nichts mehr ab und teilt Afterbell Plus nicht mehr.',
    confirm: 'Löschen',
    done: 'Sync-Daten gelöscht',
  },
  join: {
    title: 'Gerät verbinden',
    headline: 'Gib deinen Code ein',
    message: 'Du findest ihn auf deinem anderen Gerät in den Einstellungen unter Sync.',
    field: 'Sync-Code',
    continue: 'Weiter',
    errors: {
      tooShort: 'Es fehlen Zeichen: Du hast %{length} von %{expected} eingegeben.',
      tooLong: 'Das ist zu lang: Du hast %{length} statt %{expected} Zeichen eingegeben.',
      mistyped: 'In diesem Code ist ein Tippfehler. Vergleiche ihn mit deinem anderen Gerät.',
    },
    previewHeadline: 'Deine Stunden kommen zusammen',
    previewMessage: 'Danach haben dieses Gerät und deine anderen dieselben Stunden.',
    incoming: 'Was sich auf diesem Gerät ändert',
    outgoing: 'Was an deine anderen Geräte geht',
    nothing: 'Dieses Gerät und deine anderen haben schon dieselben Stunden.',
    confirm: 'Zusammenführen',
  },
  privacy: {
    title: 'Wenn du den Sync nutzt',
    manage: 'Sync verwalten',
    hidden: {
      title: 'Was der Server nicht sieht',
      text: 'Deine Zeiten, Tage, Kategorien, Notizen, Abwesenheiten und Krankheitstage, Einstellungen, deinen Namen und deine Schule. Jeder Datensatz wird auf deinem Gerät verschlüsselt. Der Server kann nicht einmal einen Eintrag von einer Abwesenheit unterscheiden.',
    },
    stored: {
      title: 'Was der Server speichert',
      text: 'Verschlüsselte Datensätze unter nichtssagenden Nummern: wie viele es sind, wie groß sie ungefähr sind und in welcher Reihenfolge sie zuletzt geändert wurden. Außerdem, wie viele deiner Geräte ein Abo haben, und das Datum deines letzten Abgleichs. Er kennt weder Namen noch E-Mail-Adresse.',
    },
    transient: {
      title: 'Was er sieht, aber nicht speichert',
      text: 'Wie jeder Server sieht er deine IP-Adresse und den Moment, in dem sich ein Gerät verbindet oder eine Änderung sendet. Beides wird weder gespeichert noch protokolliert. Beim Einrichten bleibt die Adresse in seinem Arbeitsspeicher, um Missbrauch zu begrenzen.',
    },
    code: {
      title: 'Dein Code ist der einzige Schlüssel',
      text: 'Er wird nie an den Server gesendet und steht in keinem Backup. Wer ihn hat, kann deine Stunden sehen und ändern. Ohne ihn kann niemand sie vom Server zurückholen, auch wir nicht.',
    },
    deletion: {
      title: 'Sync-Daten löschen',
      text: '„Sync-Daten löschen“ entfernt deine Datensätze sofort. In den Backups des Servers bleiben sie verschlüsselt, bis diese ablaufen. Zurück bleibt nur ein Vermerk, damit deine anderen Geräte es erfahren. Nach zwei Jahren ohne Nutzung wird ohnehin alles gelöscht.',
    },
  },
  failures: {
    offline:
      'Es gibt keine Verbindung zum Sync-Server. Prüfe deine Verbindung und versuche es erneut.',
    failed:
      'Das hat nicht geklappt. Deine Stunden sind auf diesem Gerät sicher. Versuche es gleich noch einmal.',
    overQuota: 'Der Server hat keinen Platz für weitere Stunden.',
    needsUpdate: 'Ein anderes Gerät nutzt ein neueres Afterbell. Aktualisiere es zuerst hier.',
    unknownCode:
      'Unter diesem Code gibt es noch keine Daten. Öffne Afterbell auf deinem anderen Gerät, warte, bis der Sync „Auf dem neuesten Stand“ ist, und versuche es erneut.',
    codeChanged: 'Dieser Code wurde geändert. Nimm den neuen von deinem anderen Gerät.',
    deleted:
      'Die Sync-Daten zu diesem Code wurden gelöscht. Richte den Sync auf deinem anderen Gerät neu ein.',
  },
};
