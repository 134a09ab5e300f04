import { type BalanceAdjustment, MAX_REASON_LENGTH, type SyncedRecord } from '../records/records';
import { MAX_ADJUSTMENT_MINUTES } from '../records/recordSchemas';
import { type CalendarDate, isInRange, SUPPORTED_DATES } from '../time/calendarDate';
import { formatDuration } from '../time/duration';
import { parseHours } from '../time/numberInput';

export type AdjustmentFields = Omit<BalanceAdjustment, keyof SyncedRecord>;

export const ADJUSTMENT_DIRECTIONS = ['add', 'subtract'] as const;

/** The adjustment form as the user has typed it. A number pad has no minus sign. */
export interface AdjustmentDraft {
  date: CalendarDate;
  direction: (typeof ADJUSTMENT_DIRECTIONS)[number];
  hoursText: string;
  reason: string;
}

export type AdjustmentError =
  'unsupportedDate' | 'invalidHours' | 'noReason' | 'reasonTooLong' | 'duplicate';

export interface ParsedAdjustment {
  /** `null` when there is an error. */
  fields: AdjustmentFields | null;
  errors: Partial<Record<'date' | 'hoursText' | 'reason', AdjustmentError>>;
}

/** Adjustments with the same key are one decision, entered on two devices. */
export function getAdjustmentKey({ date, minutes, reason }: AdjustmentFields): string {
  return [date, minutes, reason.toLowerCase()].join();
}

export function toAdjustmentDraft({ date, minutes, reason }: AdjustmentFields): AdjustmentDraft {
  const direction = minutes < 0 ? 'subtract' : 'add';
  return { date, direction, hoursText: formatDuration(Math.abs(minutes)), reason };
}

/** Rejects a duplicate of one of `otherAdjustments`, because the two would resolve to one. */
export function parseAdjustmentDraft(
  draft: AdjustmentDraft,
  otherAdjustments: readonly AdjustmentFields[],
): ParsedAdjustment {
  const absoluteMinutes = parseHours(draft.hoursText) ?? 0;
  const fields = {
    date: draft.date,
    minutes: draft.direction === 'add' ? absoluteMinutes : -absoluteMinutes,
    reason: draft.reason.trim().replace(/\s+/g, ' '),
  };
  const errors: ParsedAdjustment['errors'] = {};
  if (!isInRange(fields.date, SUPPORTED_DATES)) errors.date = 'unsupportedDate';
  if (absoluteMinutes === 0 || absoluteMinutes > MAX_ADJUSTMENT_MINUTES) {
    errors.hoursText = 'invalidHours';
  }
  if (otherAdjustments.some((other) => getAdjustmentKey(other) === getAdjustmentKey(fields))) {
    errors.reason = 'duplicate';
  }
  if (fields.reason === '') errors.reason = 'noReason';
  if (fields.reason.length > MAX_REASON_LENGTH) errors.reason = 'reasonTooLong';
  return { fields: Object.keys(errors).length === 0 ? fields : null, errors };
}
