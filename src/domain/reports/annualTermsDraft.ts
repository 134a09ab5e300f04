import { formatDuration } from '../time/duration';
import { parseDecimal, parseHours } from '../time/numberInput';
import type { AnnualTerms } from './annualAccount';

export const TARGET_SOURCES = ['leaveDays', 'contractHours'] as const;
export const MAX_LEAVE_DAYS = 260;
export const MAX_ANNUAL_HOURS = 8760;

/** The annual account's form as the user has typed it. */
export interface AnnualTermsDraft {
  source: (typeof TARGET_SOURCES)[number];
  leaveDaysText: string;
  contractHoursText: string;
  /** `null` counts all categories. */
  categoryIds: readonly string[] | null;
}

export interface ParsedAnnualTerms {
  /** `null` when a field is invalid. */
  terms: AnnualTerms | null;
  invalidFields: ('leaveDaysText' | 'contractHoursText' | 'categoryIds')[];
}

/** No year has about one working hour, so `1,265` and `1.265` both mean 1265. */
const THOUSANDS_SEPARATOR_PATTERN = /^(\d)[.,'’\s](?=\d{3}(\D|$))/;

export function getTargetSource({ annualTargetMinutes }: AnnualTerms): AnnualTermsDraft['source'] {
  return annualTargetMinutes === null ? 'leaveDays' : 'contractHours';
}

export function createAnnualTermsDraft(
  terms: AnnualTerms,
  formatNumber: (value: number) => string,
): AnnualTermsDraft {
  const { annualTargetMinutes } = terms;
  return {
    source: getTargetSource(terms),
    leaveDaysText: formatNumber(terms.annualLeaveDays),
    contractHoursText: annualTargetMinutes === null ? '' : formatDuration(annualTargetMinutes),
    categoryIds: terms.annualCategoryIds,
  };
}

/** Only the fields of the chosen source are read. `savedTerms` keeps the leave days otherwise. */
export function parseAnnualTermsDraft(
  draft: AnnualTermsDraft,
  savedTerms: AnnualTerms,
): ParsedAnnualTerms {
  if (draft.source === 'leaveDays') {
    const annualLeaveDays = parseDecimal(draft.leaveDaysText);
    if (annualLeaveDays === null || annualLeaveDays > MAX_LEAVE_DAYS) {
      return { terms: null, invalidFields: ['leaveDaysText'] };
    }
    const terms = { annualLeaveDays, annualTargetMinutes: null, annualCategoryIds: null };
    return { terms, invalidFields: [] };
  }

  const minutes = parseHours(
    draft.contractHoursText.trim().replace(THOUSANDS_SEPARATOR_PATTERN, '$1'),
  );
  const invalidFields: ParsedAnnualTerms['invalidFields'] = [];
  if (!minutes || minutes > MAX_ANNUAL_HOURS * 60) invalidFields.push('contractHoursText');
  if (draft.categoryIds?.length === 0) invalidFields.push('categoryIds');
  const terms = {
    annualLeaveDays: savedTerms.annualLeaveDays,
    annualTargetMinutes: minutes,
    annualCategoryIds: draft.categoryIds,
  };
  return { terms: invalidFields.length === 0 ? terms : null, invalidFields };
}
