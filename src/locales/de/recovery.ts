import type { recovery as english } from '../en/recovery';

export const recovery: typeof english = {
  title: 'Deine Daten ließen sich nicht öffnen',
  message:
    'Nichts wurde geändert oder gelöscht. Versuche es erneut oder exportiere zur Sicherheit eine Kopie.',
  export: 'Rohdaten exportieren',
  exportFailed: 'Der Export hat nicht geklappt. Versuche es erneut.',
  monthEntries: 'Einträge aus dem %{month}',
  storage: 'Der Gerätespeicher',
  lastChange: 'Deine letzte Änderung',
  causes: {
    corrupt: 'Beschädigt',
    newerVersion: 'Von einer neueren Version gesichert. Aktualisiere Afterbell.',
    readFailed: 'Konnte nicht gelesen werden',
  },
  quarantine: {
    action: 'Den Rest öffnen',
    title: 'Ohne die beschädigten Daten öffnen?',
    message:
      'Afterbell behält eine Kopie, die du in den Einstellungen exportieren kannst. Deine Summen können falsch sein, bis du ein Backup einspielst oder das Fehlende nachträgst.',
    confirm: 'Öffnen',
    exportHint: 'Enthält die Kopie der beschädigten Daten',
  },
  deletion: {
    action: 'Beschädigte Daten löschen',
    title: 'Die beschädigten Daten löschen?',
    message:
      'Das lässt sich nicht rückgängig machen. Deine übrigen Daten bleiben. Exportiere vorher die Rohdaten, wenn du eine Kopie behalten möchtest.',
    confirm: 'Löschen',
    failed: 'Die beschädigten Daten ließen sich nicht löschen. Versuche es erneut.',
  },
  failedAttempts: {
    retry: 'Deine Daten lassen sich weiterhin nicht öffnen.',
    quarantine:
      'Die beschädigten Daten ließen sich nicht kopieren. Gib Speicher frei und versuche es erneut.',
  },
  crash: {
    title: 'Etwas ist schiefgelaufen',
    message:
      'Diese Ansicht ließ sich nicht anzeigen. Deine gesicherten Zeiten sind nicht betroffen.',
  },
};
