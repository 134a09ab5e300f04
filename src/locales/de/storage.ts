import type { storage as english } from '../en/storage';

export const storage: typeof english = {
  saving: 'Wird gesichert … Lass Afterbell geöffnet.',
  slow: 'Noch nicht gesichert: Der Speicher dieses Geräts antwortet nicht. Lass Afterbell geöffnet oder erstelle zur Sicherheit ein Backup.',
  automatic: {
    title: 'Automatische Backups',
    footer:
      'Afterbell legt täglich eine Kopie auf diesem Gerät ab. Sie geht mit dem Gerät oder der App verloren. Eine Kopie von vor einem Datenverlust bleibt, bis du sie löschst.',
    beforeLoss: 'Von vor dem Datenverlust auf diesem Gerät',
    deletion: {
      action: { one: 'Alte Kopie löschen', other: 'Alte Kopien löschen' },
      title: {
        one: 'Die Kopie von vor dem Datenverlust löschen?',
        other: 'Die %{count} Kopien von vor einem Datenverlust löschen?',
      },
      message:
        'Was du nicht eingespielt hast, ist dann endgültig weg. Deine aktuellen Daten bleiben.',
      failed: 'Das Löschen ist fehlgeschlagen. Versuche es erneut.',
    },
    offer: 'Deine Daten fehlen auf diesem Gerät, aber Afterbell hat eine Kopie vom %{date}.',
    offerAction: 'Zurückholen',
  },
};
