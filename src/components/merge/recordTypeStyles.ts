import type { RecordType } from '../../domain/records/records';

/** In the order of display. */
export const RECORD_TYPE_STYLES = {
  entries: { icon: 'timer', hue: 'blue' },
  workSchedules: { icon: 'clock', hue: 'indigo' },
  balanceAdjustments: { icon: 'trend', hue: 'green' },
  budgets: { icon: 'flag', hue: 'pink' },
  categories: { icon: 'grid', hue: 'violet' },
  absences: { icon: 'sun', hue: 'amber' },
  unworkedDays: { icon: 'moon', hue: 'slate' },
  classRenames: { icon: 'tag', hue: 'violet' },
  timetables: { icon: 'calendar', hue: 'indigo' },
  rotationChanges: { icon: 'sync', hue: 'teal' },
  timetableSlots: { icon: 'calendar', hue: 'teal' },
  imports: { icon: 'download', hue: 'green' },
  settings: { icon: 'settings', hue: 'slate' },
} as const satisfies Record<RecordType, unknown>;

export const DISPLAYED_TYPES = Object.keys(RECORD_TYPE_STYLES) as RecordType[];
