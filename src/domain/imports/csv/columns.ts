import { foldText } from '../../search/foldText';

export const COLUMN_ROLES = [
  'date',
  'start',
  'end',
  'secondStart',
  'secondEnd',
  'endDate',
  'hours',
  'minutes',
  'break',
  'category',
  'note',
  'place',
  'className',
] as const;

export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** The zero-based column index of each role that the file has. */
export type Columns = Partial<Record<ColumnRole, number>>;

export type CsvFormat =
  'afterbell' | 'toggl' | 'clockify' | 'kimai' | 'simpleTimeTracker' | 'spreadsheet';

/** The header keys of each role, best first. */
const HEADER_KEYS: Record<ColumnRole, readonly string[]> = {
  date: ['date', 'datum', 'startdate', 'startdatum', 'anfangsdatum', 'workdate', 'day', 'tag'],
  start: [
    'starttime',
    'timestarted',
    'start',
    'from',
    'begin',
    'started',
    'startedat',
    'timein',
    'clockin',
    'in',
    'startzeit',
    'beginn',
    'von',
    'anfang',
    'arbeitsbeginn',
    'dienstbeginn',
    'kommen',
    'time',
    'uhrzeit',
    'zeit',
  ],
  end: [
    'endtime',
    'stoptime',
    'timeended',
    'end',
    'to',
    'until',
    'stop',
    'finish',
    'finishtime',
    'ended',
    'endedat',
    'timeout',
    'clockout',
    'out',
    'endzeit',
    'ende',
    'bis',
    'arbeitsende',
    'dienstende',
    'gehen',
  ],
  secondStart: [],
  secondEnd: [],
  endDate: ['enddate', 'stopdate', 'enddatum'],
  hours: [
    'durationh',
    'durationhours',
    'hours',
    'hoursworked',
    'hrs',
    'totalhours',
    'timeh',
    'dauerh',
    'dauerstd',
    'dauerstunden',
    'stunden',
    'arbeitsstunden',
    'std',
    'zeith',
    'duration',
    'dauer',
    'arbeitszeit',
    'timespent',
    'length',
    'durationdecimal',
    'dauerdezimal',
  ],
  minutes: [
    'minutes',
    'mins',
    'min',
    'durationminutes',
    'durationmin',
    'durationmins',
    'timemin',
    'minuten',
    'dauerminuten',
    'dauermin',
    'zeitmin',
    'arbeitszeitmin',
  ],
  break: ['break', 'breaks', 'pause', 'pausen', 'pausenzeit'],
  category: [
    'category',
    'kategorie',
    'activityname',
    'activity',
    'tatigkeit',
    'taetigkeit',
    'aktivitat',
    'project',
    'projekt',
    'task',
    'aufgabe',
    'bereich',
    'type',
    'art',
  ],
  note: [
    'note',
    'notes',
    'description',
    'comment',
    'comments',
    'remarks',
    'details',
    'notiz',
    'notizen',
    'beschreibung',
    'bemerkung',
    'bemerkungen',
    'kommentar',
    'anmerkung',
    'anmerkungen',
    'activity',
    'tatigkeit',
  ],
  place: ['place', 'location', 'ort', 'arbeitsort'],
  className: ['class', 'klasse', 'lerngruppe', 'kurs'],
};

const KNOWN_KEYS = new Set(Object.values(HEADER_KEYS).flat());

/** A header has a format if it has all keys of one signature. */
const SIGNATURES: readonly { format: CsvFormat; keys: string[]; categoryKey: string }[] = [
  {
    format: 'afterbell',
    keys: ['date', 'start', 'end', 'minutes', 'place', 'note'],
    categoryKey: 'category',
  },
  { format: 'simpleTimeTracker', keys: ['timestarted', 'timeended'], categoryKey: 'activityname' },
  { format: 'clockify', keys: ['startdate', 'durationh'], categoryKey: 'project' },
  { format: 'clockify', keys: ['startdatum', 'dauerh'], categoryKey: 'projekt' },
  { format: 'toggl', keys: ['startdate', 'starttime', 'duration', 'tags'], categoryKey: 'project' },
  { format: 'kimai', keys: ['from', 'to', 'customer', 'project'], categoryKey: 'activity' },
  { format: 'kimai', keys: ['von', 'bis', 'kunde', 'projekt'], categoryKey: 'tatigkeit' },
];

/** Reduces `Duration (in minutes)` to `durationminutes`, and `Start (hh:mm)` to `start`. */
function toHeaderKey(name: string): string {
  const toKey = (text: string) => text.replace(/\sin\s|\(in\s|[^a-z]/g, '');
  const foldedName = foldText(name);
  const key = toKey(foldedName);
  return KNOWN_KEYS.has(key) ? key : toKey(foldedName.replace(/[([].*/, ''));
}

export function isKnownColumnName(name: string): boolean {
  return KNOWN_KEYS.has(toHeaderKey(name));
}

export function detectColumns(columnNames: readonly string[]): {
  format: CsvFormat;
  columns: Columns;
} {
  const keys = columnNames.map(toHeaderKey);
  const signature = SIGNATURES.find((item) =>
    [...item.keys, item.categoryKey].every((key) => keys.includes(key)),
  );
  const columns: Columns = signature ? { category: keys.indexOf(signature.categoryKey) } : {};

  function assignColumn(role: ColumnRole, roleKeys: readonly string[]): void {
    const index = roleKeys
      .map((key) =>
        keys.findIndex(
          (other, keyIndex) => other === key && !Object.values(columns).includes(keyIndex),
        ),
      )
      .find((candidate) => candidate >= 0);
    if (index !== undefined) columns[role] ??= index;
  }

  for (const role of COLUMN_ROLES) assignColumn(role, HEADER_KEYS[role]);
  // A second span repeats the first one's names, as in "Start 1" and "Start 2".
  assignColumn(
    'secondStart',
    keys.filter((_key, index) => index === columns.start),
  );
  assignColumn(
    'secondEnd',
    keys.filter((_key, index) => index === columns.end),
  );
  return { format: signature?.format ?? 'spreadsheet', columns };
}

/** Whether the name leaves the unit open, as `Duration` does. */
export function isUnitlessDurationName(name: string): boolean {
  return ['duration', 'dauer', 'arbeitszeit', 'timespent', 'length'].includes(toHeaderKey(name));
}

/** Gives the column at `index` the role, which no other column then has. `null` ignores it. */
export function assignColumnRole(
  columns: Columns,
  index: number,
  role: ColumnRole | null,
): Columns {
  const assigned: Columns = {};
  for (const otherRole of COLUMN_ROLES) {
    const otherIndex = columns[otherRole];
    if (otherRole === role) assigned[role] = index;
    else if (otherIndex !== undefined && otherIndex !== index) assigned[otherRole] = otherIndex;
  }
  return assigned;
}
