import { normalizeCategoryName, toCategoryNameKey } from '../categories/categoryName';
import { DEFAULT_CATEGORY_IDS } from '../records/defaults';
import { type Budget, MAX_BUDGET_NAME_LENGTH } from '../records/records';
import { MAX_ANNUAL_MINUTES } from '../records/recordSchemas';
import { formatDuration } from '../time/duration';
import { parseAnnualHours, parseDecimal, validateRange } from '../time/numberInput';
import { type BudgetFields, DIRECTED_TIME_MINUTES } from './budget';

export const BUDGET_UNITS = ['hours', 'percentage'] as const;

/** The budget editor's fields. */
export interface BudgetDraft extends Pick<Budget, 'name' | 'kind' | 'categoryIds'> {
  unit: (typeof BUDGET_UNITS)[number];
  hoursText: string;
  percentageText: string;
}

export type BudgetField = 'name' | 'hours' | 'percentage' | 'categories';

export const EMPTY_BUDGET_DRAFT: BudgetDraft = {
  name: '',
  kind: 'target',
  unit: 'hours',
  hoursText: '',
  percentageText: '',
  categoryIds: null,
};

/** Planning and marking in a teacher's own time are not directed. */
export const DIRECTED_TIME_PRESET: Omit<BudgetFields, 'name' | 'startYear'> = {
  kind: 'limit',
  minutes: DIRECTED_TIME_MINUTES,
  percentage: null,
  categoryIds: [
    DEFAULT_CATEGORY_IDS.school,
    DEFAULT_CATEGORY_IDS.parentMeetings,
    DEFAULT_CATEGORY_IDS.outsideLessons,
  ],
};

function formatHours(minutes: number): string {
  return minutes % 60 === 0 ? String(minutes / 60) : formatDuration(minutes);
}

/** Omits the category ids that are not among `existingIds`. */
export function toBudgetDraft(
  { name, kind, minutes, percentage, categoryIds }: Omit<BudgetFields, 'startYear'>,
  existingIds: readonly string[],
  formatNumber: (value: number) => string,
): BudgetDraft {
  return {
    name,
    kind,
    unit: percentage === null ? 'hours' : 'percentage',
    hoursText: minutes === null ? '' : formatHours(minutes),
    percentageText: percentage === null ? '' : formatNumber(percentage),
    categoryIds: categoryIds && categoryIds.filter((id) => existingIds.includes(id)),
  };
}

/** Both values are `null` if the text of the selected unit is invalid. */
export function parseBudgetAmount(draft: BudgetDraft): Pick<Budget, 'minutes' | 'percentage'> {
  if (draft.unit === 'hours') {
    const minutes = validateRange(parseAnnualHours(draft.hoursText), MAX_ANNUAL_MINUTES);
    return { minutes, percentage: null };
  }
  const percentage = parseDecimal(draft.percentageText.replace(/%\s*$/, ''));
  return { minutes: null, percentage: validateRange(percentage, 100) };
}

/** `fields` is `null` unless `invalidFields` is empty. */
export function resolveBudgetDraft(
  draft: BudgetDraft,
  startYear: number,
): { fields: BudgetFields | null; invalidFields: BudgetField[] } {
  const { kind, categoryIds } = draft;
  const name = normalizeCategoryName(draft.name);
  const amount = parseBudgetAmount(draft);
  const invalidFields: BudgetField[] = [];
  if (toCategoryNameKey(name) === '' || name.length > MAX_BUDGET_NAME_LENGTH) {
    invalidFields.push('name');
  }
  if (amount.minutes === null && amount.percentage === null) invalidFields.push(draft.unit);
  if (categoryIds?.length === 0) invalidFields.push('categories');
  const fields = { startYear, name, kind, ...amount, categoryIds };
  return { fields: invalidFields.length === 0 ? fields : null, invalidFields };
}
