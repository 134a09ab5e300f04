import type { subscription as english } from '../en/subscription';

export const subscription: typeof english = {
  title: 'Afterbell Plus',
  headlines: {
    active: 'Du hast Afterbell Plus',
    inactive: 'Jede Stunde zählt',
    suspended: 'Dein Abo ruht',
    unverified: 'Plus pausiert',
  },
  introductions: {
    inactive: 'Zeig, wo die Mehrarbeit steckt.',
    suspended:
      'Du hast es pausiert, oder eine Zahlung ist fehlgeschlagen. Setze es im Store fort, um Plus wieder zu nutzen.',
    unverified:
      'Dein Abo konnte nicht bestätigt werden. Geh online und prüfe, ob das Datum auf diesem Gerät stimmt.',
  },
  benefits: {
    reports: {
      title: 'Erweiterte Berichte',
      message: 'Saldoverlauf, Orte, Abende und Wochenenden, lange Tage und kurze Ruhezeiten',
    },
    pdf: { title: 'PDF-Bericht', message: 'Fertig für das Gespräch mit der Schulleitung' },
    iosWidgets: {
      title: 'Widgets, Watch und Siri',
      message: 'Timer starten, ohne die App zu öffnen',
    },
    androidWidgets: {
      title: 'Widget und Verknüpfungen',
      message: 'Timer vom Startbildschirm aus starten',
    },
    otherWidgets: {
      title: 'Widgets auf dem Smartphone',
      message: 'Mit einem Abo dort oder über den Sync',
    },
    sync: { title: 'Sync', message: 'Dieselben Einträge auf all deinen Geräten' },
  },
  alwaysFree: {
    title: 'Deine Stunden bleiben deine',
    message:
      'Erfassen, deine Woche, einfache Berichte, CSV-Export und Backups sind immer kostenlos, mit oder ohne Plus.',
  },
  statuses: {
    active: 'Aktiv',
    inactive: 'Nicht abonniert',
    suspended: 'Ruht',
    unverified: 'Konnte nicht bestätigt werden',
  },
  paidUntil: 'bezahlt bis %{date}',
  choosePlan: 'Tarif',
  plans: { yearly: 'Jährlich', monthly: 'Monatlich' },
  prices: { yearly: '%{price} pro Jahr', monthly: '%{price} pro Monat' },
  saving: 'Spare %{percent} %',
  renewal: 'Verlängert sich für %{price}, bis du kündigst.',
  subscribe: 'Abonnieren',
  restore: 'Käufe wiederherstellen',
  restoring: 'Der Store wird gefragt …',
  manage: 'Abo verwalten',
  loadingPrices: 'Preise werden geladen …',
  pricesFailed:
    'Die Preise konnten nicht geladen werden. Prüfe deine Verbindung und versuche es erneut.',
  notSold: 'Der Store bietet Afterbell Plus für dein Konto gerade nicht an.',
  noStorefront:
    'Dieses Gerät hat keinen App-Store, den Afterbell nutzen kann. Plus lässt sich hier deshalb weder kaufen noch wiederherstellen. Ein Abo vom Smartphone gilt hier nicht, aber du kannst dort ein Backup einspielen und Plus mit diesen Stunden nutzen.',
  link: {
    explanation:
      'Auf diesem Gerät lässt sich Plus nicht kaufen. Schließe das Abo auf deinem Smartphone ab, richte dort in den Einstellungen den Sync ein und gib den Code hier ein. Ein Abo gilt auf allen verbundenen Geräten.',
    action: 'Mit Smartphone verbinden',
    elsewhere: 'Ich habe Plus auf einem anderen Gerät',
    waiting:
      'Plus kommt von deinem verbundenen Smartphone auf dieses Gerät. Öffne Afterbell dort mit aktivem Abo und sei auf beiden Geräten online.',
    source: 'Von einem verbundenen Gerät',
  },
  outcomes: {
    active: 'Dein Abo ist aktiv.',
    notFound: 'Der Store kennt für dieses Konto kein aktives Abo.',
    suspended: 'Dein Abo ruht. Setze es unter „Abo verwalten“ fort.',
    pending: 'Dein Kauf wartet auf Zahlung oder Freigabe. Plus startet, sobald er bestätigt ist.',
    cancelled: 'Abgebrochen. Es hat sich nichts geändert.',
    refused: 'Der Store hat das abgelehnt. Prüfe dort dein Konto und deine Zahlungsmethode.',
    unreachable: 'Der Store ist nicht erreichbar. Prüfe deine Verbindung und versuche es erneut.',
  },
  terms:
    'Die Zahlung wird bei der Bestätigung über dein Konto (%{store}) abgerechnet. Das Abo verlängert sich automatisch um dieselbe Laufzeit, wenn du es nicht spätestens 24 Stunden vor Ablauf in den Kontoeinstellungen kündigst. Es gilt auf all deinen Geräten mit diesem Konto und auf den per Sync verbundenen.',
  termsOfUse: 'Bedingungen',
  privacy: 'Datenschutz',
};
