import type { AbsenceType } from '../domain/records/records';
import type { IconName } from './icons';
import type { Hue } from './palette';

export const ABSENCE_STYLES: Record<AbsenceType, { hue: Hue; icon: IconName }> = {
  publicHoliday: { hue: 'violet', icon: 'flag' },
  holiday: { hue: 'amber', icon: 'sun' },
  sick: { hue: 'red', icon: 'medical' },
  leave: { hue: 'teal', icon: 'airplane' },
};

export const ABSENCE_DISPLAY_ORDER: readonly AbsenceType[] = [
  'sick',
  'leave',
  'holiday',
  'publicHoliday',
];
