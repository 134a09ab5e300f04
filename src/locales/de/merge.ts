import type { merge as english } from '../en/merge';

export const merge: typeof english = {
  title: 'Das ändert sich',
  comparing: 'Wird mit diesem Gerät verglichen …',
  counts: { added: '%{number} neu', changed: '%{number} geändert', deleted: '%{number} gelöscht' },
  scheduleFrom: '%{hours} ab %{date}',
  categories: {
    added: 'Neu: %{names}',
    renamed: 'Aus „%{name}“ wird „%{newName}“',
    archived: '„%{name}“ wird archiviert',
    changed: '„%{name}“ bekommt eine andere Kachel',
    moved: '„%{name}“ wird gelöscht, die Einträge kommen zu „%{target}“',
    deleted: '„%{name}“ wird gelöscht',
  },
  settings: {
    schoolYearStart: 'Beginn des Schuljahrs',
    annualLeaveDays: 'Urlaubstage',
    annualTargetMinutes: 'Jahresstunden',
    isHolidayPromptAnswered: 'Antwort zu den Schulferien',
    teacherName: 'Dein Name',
    schoolName: 'Deine Schule',
    personalStatement: 'Deine Stellungnahme',
    categoryOrder: 'Reihenfolge der Kacheln',
    holidayAreaPath: 'Region für Feiertage',
  },
  question: {
    title: 'Welche Arbeitszeit gilt ab %{date}?',
    hint: 'Frühere Wochen behalten ihr Soll. Alle Einträge bleiben in jedem Fall.',
    device: 'Auf diesem Gerät',
    backup: 'Im Backup',
    account: 'Auf deinen anderen Geräten',
  },
};
