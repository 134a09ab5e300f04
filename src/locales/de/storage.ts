import type { storage as english } from '../en/storage';

export const storage: typeof english = {
  saving: 'Wird gesichert … Lass Afterbell geöffnet.',
  slow: 'Noch nicht gesichert: Der Speicher dieses Geräts antwortet nicht. Lass Afterbell geöffnet oder erstelle zur Sicherheit ein Backup.',
  interrupted:
    'Afterbell wurde geschlossen, während es eine große Änderung sicherte, etwa ein Backup oder einen Import. Ein Teil kann fehlen. Wiederhole den Vorgang: Nichts wird doppelt angelegt.',
  dismiss: 'Verstanden',
  automatic: {
    title: 'Automatische Backups',
    footer:
      'Afterbell legt täglich eine Kopie auf diesem Gerät ab. Sie geht mit dem Gerät oder der App verloren.',
    beforeLoss: 'Von vor dem Datenverlust auf diesem Gerät',
    offer: 'Deine Daten fehlen auf diesem Gerät, aber Afterbell hat eine Kopie vom %{date}.',
    offerAction: 'Zurückholen',
  },
};
