import type { balance as english } from '../en/balance';

export const balance: typeof english = {
  weekSoFar: 'Woche bisher',
  toGo: 'Noch offen',
  durationToGo: 'noch %{duration}',
  nothingPlanned: 'Kein Soll',
  planMet: 'Soll erfüllt',
  workedOfPlanned: '%{worked} gearbeitet bei %{planned} Soll',
  statement: {
    broughtForward: 'Übertrag',
    periods: {
      week: 'Diese Woche',
      month: 'Dieser Monat',
      schoolYear: 'Dieses Schuljahr',
      custom: 'Dieser Zeitraum',
    },
    overall: 'Gesamt',
  },
  effect: {
    changed: 'Dein Gesamtsaldo ändert sich von %{previous} auf %{next}.',
    unchanged: 'Dein Gesamtsaldo bleibt bei %{previous}.',
    earlierDays: 'Das ändert dein Soll ab dem %{date}.',
  },
  trackingStart: {
    title: 'Ab dem %{date} zählen?',
    earlierHint: 'Arbeitstage ohne Einträge zählen als Minus.',
    confirm: 'Beginn verschieben',
    done: 'Gezählt wird ab dem %{date}',
  },
  adjustments: {
    title: 'Saldobuchungen',
    hint: 'Mitgebracht, ausgezahlt oder verfallen',
    overall: 'Gesamtsaldo',
    add: 'Buchung eintragen',
    adjust: 'Anpassen',
    adjustLabel: 'Saldo anpassen',
    footer: 'Eine Buchung ändert deinen Gesamtsaldo. Deine erfassten Stunden bleiben gleich.',
    empty: {
      title: 'Keine Buchungen',
      message: 'Trage Überstunden aus der Zeit vor Afterbell ein, oder ausgezahlte und verfallene.',
    },
  },
  editor: {
    editTitle: 'Buchung ändern',
    reason: 'Grund',
    presetGroup: 'Häufige Gründe',
    reasonPlaceholder: 'Auswählen oder selbst schreiben',
    presets: { broughtAlong: 'Mitgebracht', paidOut: 'Ausgezahlt', writtenOff: 'Verfallen' },
    direction: 'Wirkung auf den Saldo',
    directions: { add: 'Gutschreiben', subtract: 'Abziehen' },
    hours: 'Stunden',
    delete: 'Buchung löschen',
    deleteTitle: 'Diese Buchung löschen?',
    errors: {
      invalidHours: 'Gib mehr als 0 Stunden ein, etwa 10:30 oder 10,5.',
      noReason: 'Nenne einen Grund. Er steht in deinen Berichten.',
      reasonTooLong: 'Kürze den Grund auf %{limit} Zeichen.',
      duplicate: 'Diese Buchung gibt es schon. Erhöhe dort die Stunden oder ändere den Grund.',
    },
  },
  holidays: {
    notice: 'Dein Kalender hat %{days} Ferientage. Hast du an allen frei?',
    action: 'Soll prüfen',
    title: 'Schulferien',
    question: 'Sind alle %{days} Tage frei?',
    explanation:
      'Viele Verträge gewähren nur einige Wochen Urlaub. Die übrigen Ferien werden dann in den Schulwochen vorgearbeitet.',
    allOff: 'Ja, alle sind frei',
    leaveOnly: 'Nein, meine Stunden zählen pro Jahr',
  },
  dayCounts: {
    notice: 'Dein Soll nutzt noch die Schultage eines früheren Jahres. Prüfe sie für %{year}.',
    action: 'Tage prüfen',
    title: 'Schuljahr %{year}',
    explanation:
      'Jedes Schuljahr hat seine eigene Zahl an Schultagen. Diese Werte gelten ab dem %{date}; frühere Wochen behalten ihr Soll.',
  },
  schoolDays: {
    notice:
      'Dein Soll rechnet dieses Jahr mit %{planned} Schultagen, dein Kalender hat %{calendar}.',
    addHolidays: 'Ferien eintragen',
    action: '%{calendar} Tage nutzen',
    title: 'Mit %{calendar} Schultagen rechnen?',
    done: 'Dein Soll rechnet mit %{calendar} Schultagen',
  },
};
