import type { recovery as english } from '../en/recovery';

export const recovery: typeof english = {
  title: 'Deine Daten ließen sich nicht öffnen',
  message:
    'Nichts wurde geändert oder gelöscht. Versuche es erneut oder exportiere zur Sicherheit eine Kopie.',
  export: 'Rohdaten exportieren',
  exportFailed: 'Der Export hat nicht geklappt. Versuche es erneut.',
  monthEntries: 'Einträge vom %{month}',
  subjects: {
    storage: 'Der Gerätespeicher',
    categories: 'Kategorien',
    workSchedules: 'Arbeitszeit',
    absences: 'Abwesenheiten',
    timetableSlots: 'Stundenplan',
    settings: 'Einstellungen',
  },
  causes: {
    damaged: 'Beschädigt',
    newerVersion: 'Von einer neueren Version gesichert. Aktualisiere Afterbell.',
    readFailed: 'Konnte nicht gelesen werden',
  },
  crash: {
    title: 'Etwas ist schiefgelaufen',
    message:
      'Diese Ansicht ließ sich nicht anzeigen. Deine gesicherten Zeiten sind nicht betroffen.',
  },
};
