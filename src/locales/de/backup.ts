import type { backup as english } from '../en/backup';

export const backup: typeof english = {
  title: 'Backup',
  footer: 'Eine Datei enthält alle deine Daten. Bewahre sie nicht nur auf diesem Gerät auf.',
  create: 'Backup erstellen',
  lastShared:
    'Zuletzt am %{date} begonnen. Es zählt nur, wenn du die Datei gespeichert oder gesendet hast.',
  save: 'Backup in Ordner speichern',
  lastSaved: 'Zuletzt gespeichert: %{date}',
  noBackup: 'Noch kein Backup',
  createErrors: {
    failed: 'Das Backup ließ sich nicht erstellen. Gib Speicher frei und versuche es erneut.',
    tooLarge:
      'Es wurde kein Backup erstellt: Es wäre größer als die %{megabytes} MB, die Afterbell einspielen kann. Exportiere deine Einträge stattdessen als CSV.',
  },
  restore: 'Backup einspielen',
  restoreAction: 'Einspielen',
  restored: 'Backup eingespielt',
  introduction: {
    title: 'Hol deine Stunden zurück',
    message: 'Wähle ein Afterbell-Backup. Du siehst seinen Inhalt, bevor sich etwas ändert.',
  },
  chooseFile: 'Datei wählen',
  chooseAnotherFile: 'Andere Datei wählen',
  createdOn: 'Backup vom %{date}',
  contents: 'In diesem Backup',
  recordTypes: {
    entries: 'Einträge',
    absences: 'Abwesenheiten',
    categories: 'Kategorien',
    workSchedules: 'Arbeitszeiten',
    balanceAdjustments: 'Saldokorrekturen',
    timetableSlots: 'Stundenplan',
    imports: 'Importe',
    settings: 'Einstellungen',
  },
  mergeHint: 'Gibt es etwas schon auf diesem Gerät, bleibt die neuere Fassung.',
  upToDate: 'Dieses Gerät hat schon alles, was dieses Backup ergänzen würde.',
  recoverDeleted: 'Gelöschtes zurückholen',
  recoverDeletedHint: {
    one: '1 Element wurde seit diesem Backup gelöscht',
    other: '%{count} Elemente wurden seit diesem Backup gelöscht',
  },
  timer: {
    title: 'Wann endete dieser Timer?',
    hint: 'Er lief, als das Backup erstellt wurde.',
    started: 'Gestartet %{date}, %{time}',
    endDate: 'Enddatum',
    invalidEnd: 'Wähle ein Ende innerhalb von 24 Stunden nach dem Beginn.',
  },
  unchanged: 'Es wurde nichts geändert.',
  failures: {
    empty: 'Diese Datei ist leer.',
    notBackup: 'Diese Datei ist kein Afterbell-Backup. Suche eine Datei namens afterbell-backup.',
    truncated: 'Dieses Backup ist abgeschnitten oder beschädigt. Kopiere oder lade es erneut.',
    newerVersion: 'Dieses Backup stammt aus einer neueren Version. Aktualisiere zuerst Afterbell.',
    corrupt: 'Dieses Backup ist beschädigt. Versuche eine andere Kopie.',
    invalidRecords: 'Der Teil „%{part}“ dieses Backups ist beschädigt. Versuche eine andere Kopie.',
    tooLarge: 'Diese Datei ist größer als %{megabytes} MB, die Grenze für ein Backup.',
    notUtf8: 'Diese Datei ist kein UTF-8-Text. Sie ist also kein Afterbell-Backup oder beschädigt.',
    readFailed: 'Diese Datei ließ sich nicht lesen. Liegt sie in der Cloud, lade sie zuerst.',
  },
};
