import type { entryList as english } from '../en/entryList';

export const entryList: typeof english = {
  title: 'Einträge',
  open: 'Einträge suchen',
  search: 'Notizen, Klassen und Kategorien durchsuchen',
  searchPlaceholder: 'Notiz, Klasse oder Kategorie',
  shortSearchPlaceholder: 'Suchen',
  clearSearch: 'Suche leeren',
  count: { one: '1 Eintrag', other: '%{count} Einträge' },
  filters: {
    range: 'Zeitraum',
    categoryId: 'Kategorie',
    className: 'Klasse',
    place: 'Ort',
    any: 'Alle',
  },
  noMatches: {
    title: 'Nichts gefunden',
    message: 'Versuche ein anderes Wort oder einen Teil davon.',
    filtered: 'Versuche ein anderes Wort oder suche ohne Filter.',
    action: 'Filter entfernen',
  },
  empty:
    'Noch keine Zeit erfasst. Einträge erscheinen hier, sobald du sie erfasst oder importierst.',
  byClass: 'Nach Klasse',
  withoutClass: 'Ohne Klasse: %{duration}',
  csvClassColumn: 'Spalte für die Klasse',
  csvClassColumnHint: 'Fügt die Klasse als achte Spalte hinzu',
};
