import type { storage as english } from '../en/storage';

export const storage: typeof english = {
  saving: 'Wird gesichert … Lass Afterbell geöffnet.',
  slow: 'Noch nicht gesichert: Der Speicher dieses Geräts antwortet nicht. Lass Afterbell geöffnet oder erstelle zur Sicherheit ein Backup.',
  automatic: {
    title: 'Automatische Backups',
    footer:
      'Afterbell legt täglich eine Kopie auf diesem Gerät ab. Sie geht mit dem Gerät oder der App verloren. Eine Kopie von vor einem Datenverlust bleibt %{days} Tage erhalten.',
    beforeLoss: 'Von vor dem Datenverlust auf diesem Gerät',
    offer: 'Deine Daten fehlen auf diesem Gerät, aber Afterbell hat eine Kopie vom %{date}.',
    offerAction: 'Zurückholen',
  },
};
