import { findStartDateRange } from '../../domain/entries/timeEntry';
import { EFFECT_KINDS, type TypeEffects } from '../../domain/merging/mergeEffects';
import type { MergeOutcome } from '../../domain/merging/mergePlan';
import type { Category, RecordType, WorkSchedule } from '../../domain/records/records';
import {
  getWeeklyTargetMinutes,
  listEffectiveSchedules,
} from '../../domain/schedules/workSchedule';
import { formatDuration } from '../../domain/time/duration';
import { listSeriesIds } from '../../domain/timetable/timetable';
import { describeDeletionEffects } from '../../locales/budgetTexts';
import type { Locale } from '../../locales/locale';

export function describeWeeklyHours(schedule: WorkSchedule, { t }: Locale): string {
  return t('settings.perWeek', { duration: formatDuration(getWeeklyTargetMinutes(schedule)) });
}

type EffectLists = Record<(typeof EFFECT_KINDS)[number], readonly unknown[]>;

function describeCounts(effects: EffectLists, { t, languageTag }: Locale): string {
  return EFFECT_KINDS.filter((kind) => effects[kind].length > 0)
    .map((kind) =>
      t(`merge.counts.${kind}`, { number: effects[kind].length.toLocaleString(languageTag) }),
    )
    .join(' · ');
}

/** An edit of a slot ends one version and adds another, which is one change to the user. */
function listSeriesEffects({ effects, previous, result }: MergeOutcome): EffectLists {
  const { added, changed, deleted } = effects.byType.timetableSlots;
  const ids = listSeriesIds([
    ...added,
    ...[...changed, ...deleted].map((effect) => effect.previous),
  ]);
  const previousIds = listSeriesIds(previous.timetableSlots);
  const nextIds = listSeriesIds([
    ...result.timetableSlots,
    ...changed.map((effect) => effect.previous),
  ]);
  return {
    added: ids.filter((id) => !previousIds.includes(id)),
    changed: ids.filter((id) => previousIds.includes(id) && nextIds.includes(id)),
    deleted: ids.filter((id) => !nextIds.includes(id)),
  };
}

function describeCategoryChange(previous: Category, next: Category, { t }: Locale): string {
  const { name } = previous;
  if (next.name !== name) return t('merge.categories.renamed', { name, newName: next.name });
  if (next.archived && !previous.archived) return t('merge.categories.archived', { name });
  return t('merge.categories.changed', { name });
}

function describeCategories(
  { added, changed, deleted }: TypeEffects<Category>,
  locale: Locale,
): string[] {
  const { t } = locale;
  const addedNames = added.map(({ name }) => name).join(', ');
  return [
    ...(added.length > 0 ? [t('merge.categories.added', { names: addedNames })] : []),
    ...changed.map(({ previous, next }) => describeCategoryChange(previous, next, locale)),
    ...deleted.map(({ previous: { name }, replacement }) =>
      replacement
        ? t('merge.categories.moved', { name, target: replacement.name })
        : t('merge.categories.deleted', { name }),
    ),
  ];
}

/** A budget whose own record the merge changes is listed under its type instead. */
function describeAffectedBudgets({ effects, previous }: MergeOutcome, locale: Locale): string[] {
  const { changed, deleted } = effects.byType.budgets;
  const changedBudgets = [...changed, ...deleted].map((effect) => effect.previous);
  const budgets = previous.budgets.filter((budget) => !changedBudgets.includes(budget));
  return effects.byType.categories.deleted.flatMap(({ previous: { id }, replacement }) =>
    describeDeletionEffects(
      budgets,
      { categoryId: id, target: replacement, categories: previous.categories },
      locale,
    ),
  );
}

/** Returns the lines that describe how the merge changes the records of `type`. */
export function describeEffects(type: RecordType, plan: MergeOutcome, locale: Locale): string[] {
  const { effects, result } = plan;
  const { t, formatDate, formatDateRange } = locale;
  switch (type) {
    case 'categories':
      return [
        ...describeCategories(effects.byType.categories, locale),
        ...describeAffectedBudgets(plan, locale),
      ];
    case 'settings':
      return [effects.settingKeys.map((key) => t(`merge.settings.${key}`)).join(' · ')];
    case 'workSchedules':
      return listEffectiveSchedules(result.workSchedules).map((schedule) =>
        t('merge.scheduleFrom', {
          hours: describeWeeklyHours(schedule, locale),
          date: formatDate(schedule.validFromDate, 'medium'),
        }),
      );
    case 'timetableSlots':
      return [describeCounts(listSeriesEffects(plan), locale)];
    case 'entries': {
      const range = findStartDateRange(effects.byType.entries.added);
      const counts = describeCounts(effects.byType.entries, locale);
      return range ? [counts, formatDateRange(range)] : [counts];
    }
    default:
      return [describeCounts(effects.byType[type], locale)];
  }
}
