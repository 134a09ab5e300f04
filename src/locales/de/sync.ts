import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  section: 'Andere Geräte',
  title: 'Sync',
  unavailable: 'In dieser Version nicht verfügbar. Nutze für einen Gerätewechsel ein Backup.',
  locked: 'Dieselben Einträge auf all deinen Geräten, mit Afterbell Plus',
  statuses: {
    off: 'Hält deine Einträge auf all deinen Geräten gleich',
    noAccount: 'Melde dich dafür in den Einstellungen des Geräts bei deinem Cloud-Konto an.',
    syncing: 'Wird abgeglichen …',
    synced: 'Auf dem neuesten Stand',
    waiting: 'Wartet auf den Abgleich',
  },
  errors: {
    offline:
      'Du bist offline. Änderungen sind auf diesem Gerät gespeichert und werden später abgeglichen.',
    failed:
      'Der Sync hat nicht geklappt. Deine Einträge sind auf diesem Gerät sicher, und Afterbell versucht es weiter.',
    noAccount:
      'Der Sync pausiert, weil dieses Gerät bei keinem Cloud-Konto angemeldet ist. Deine Einträge sind hier sicher.',
    invalidData:
      'Änderungen von einem anderen Gerät konnten nicht gelesen werden. Deine Einträge sind hier sicher. Prüfe, ob es ein Update für Afterbell gibt.',
  },
};
