import type { classes as english } from '../en/classes';

export const classes: typeof english = {
  title: 'Klassen',
  field: 'Klasse',
  placeholder: 'Optional, etwa 9b Deutsch',
  shortPlaceholder: 'Optional',
  recent: 'Zuletzt verwendete Klassen',
  forTimer: 'Klasse für den laufenden Timer',
  tooLong: 'Verwende höchstens %{limit} Zeichen.',
  entryCount: { one: '1 Eintrag', other: '%{count} Einträge' },
  hint: 'Wähle eine Klasse, um sie umzubenennen oder mit einer anderen zusammenzuführen.',
  editor: {
    title: 'Klasse ändern',
    name: 'Name',
    mergeInto: 'Oder zusammenführen mit',
    merge: 'Vereinen',
    renameHint: 'Der neue Name steht an allen Einträgen und Terminen, auch an früheren.',
    mergeHint: 'Die Einträge und Termine von „%{fromName}“ gehören dann zu „%{toName}“.',
    renamed: 'In „%{toName}“ umbenannt',
    merged: 'Mit „%{toName}“ zusammengeführt',
  },
  empty: {
    title: 'Noch keine Klassen',
    message:
      'Gib einem Eintrag oder einem Termin im Stundenplan eine Klasse, etwa „9b Deutsch“ oder eine zweite Schule. Berichte zeigen dann deine Zeit je Klasse.',
  },
};
