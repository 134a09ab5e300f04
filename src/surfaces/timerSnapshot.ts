import { buildReport } from '../domain/counting/report';
import { FORGOTTEN_TIMER_MS, getStartMoment } from '../domain/entries/timeEntry';
import { findLastEvent } from '../domain/entries/timerSequence';
import type { Category } from '../domain/records/records';
import { getUnlockedUntilMs } from '../domain/subscription/entitlement';
import { getDayRange, getWeekRange, toEpochDay } from '../domain/time/calendarDate';
import { formatBalance } from '../domain/time/duration';
import { type Moment, toLocalTime } from '../domain/time/localTime';
import { isTimerEntry } from '../domain/timer/timerCommand';
import type { Locale } from '../locales/locale';
import {
  selectActiveCategories,
  selectQuickStartCategories,
  selectReportInput,
} from '../store/selectors';
import type { StoreState } from '../store/storeState';
import { createCategoryLookup } from '../theme/categoryAppearance';
import { type IconGlyphs, ICONS } from '../theme/icons';
import type { ColorScheme } from '../theme/palette';

const QUICK_START_COUNT = 4;

export interface SnapshotCategory extends IconGlyphs {
  id: string;
  name: string;
  startLabel: string;
  stopLabel: string;
  colors: Record<ColorScheme, string>;
}

export interface SnapshotTimer {
  entryId: string;
  startMs: number;
  category: SnapshotCategory;
}

/**
 * The data that a surface displays. It holds no `null`, which iOS cannot store in a property list.
 * `targets/watch/_shared/TimerSnapshot.swift` decodes it.
 */
export interface TimerSnapshot {
  createdAtMs: number;
  /** The date that `todayMinutes` belongs to, as days since 1970-01-01. */
  todayEpochDay: number;
  /** Counted up to `createdAtMs`. */
  todayMinutes: number;
  /** After this instant a surface offers no start. It is 0 without an entitlement. */
  unlockedUntilMs: number;
  /** The start of the latest timer, running or ended. It is 0 without one, or if it is in the future. */
  latestStartMs: number;
  running?: SnapshotTimer & { sinceText: string };
  quickStartCategories: SnapshotCategory[];
  /** Every category that can be started by name. */
  activeCategories: SnapshotCategory[];
  /** The commands whose effect is stored. A surface removes these from its queue. */
  appliedCommandIds: string[];
  /** Lets native code schedule the reminder of a start. Absent while the reminder is switched off. */
  reminder?: { delayMs: number; title: string; bodiesByCategoryId: Record<string, string> };
  languageTag: string;
  texts: {
    stop: string;
    todayTotal: string;
    date: string;
    spokenTotal: string;
    /** Valid on `todayEpochDay`, until a timer starts. */
    weekBalance: string;
    idle: string;
    locked: string;
    lockedHint: string;
    noCategories: string;
    /** Native code replaces `%@` with a timer's start time. */
    sinceFormat: string;
    /** The body of the daily reminder that native code cancels when a timer starts. */
    nothingRecorded: string;
  };
}

export function isSnapshotLocked(snapshot: TimerSnapshot): boolean {
  return snapshot.createdAtMs > snapshot.unlockedUntilMs;
}

export function selectSurfaceCategories(state: StoreState): Category[] {
  return selectQuickStartCategories(state).slice(0, QUICK_START_COUNT);
}

export function countTodayMinutes(state: StoreState, now: Moment): number {
  const range = getDayRange(toLocalTime(now).date);
  return buildReport(selectReportInput(state, range, now)).recordedMinutes;
}

function getLatestStartMs(state: StoreState, now: Moment): number {
  const entry = findLastEvent(state.stored.timers)?.entry;
  return entry && isTimerEntry(entry) && entry.start <= now.timestampMs ? entry.start : 0;
}

export function buildTimerSnapshot(state: StoreState, now: Moment, locale: Locale): TimerSnapshot {
  const { t } = locale;
  const { running } = state.entries;
  const activeCategories = selectActiveCategories(state);
  const todayDate = toLocalTime(now).date;
  const todayMinutes = countTodayMinutes(state, now);
  const week = buildReport(selectReportInput(state, getWeekRange(todayDate), now));
  const unknownName = t('common.unknownCategory');
  const getLightCategory = createCategoryLookup(state.categories, 'light', unknownName);
  const getDarkCategory = createCategoryLookup(state.categories, 'dark', unknownName);

  function describeCategory(id: string): SnapshotCategory {
    const { name, icon, color } = getLightCategory(id);
    return {
      ...ICONS[icon],
      id,
      name,
      startLabel: t('timer.start', { name }),
      stopLabel: t('timer.stopNamed', { name }),
      colors: { light: color, dark: getDarkCategory(id).color },
    };
  }

  return {
    createdAtMs: now.timestampMs,
    todayEpochDay: toEpochDay(todayDate),
    todayMinutes,
    unlockedUntilMs: Math.max(
      getUnlockedUntilMs(state.entitlement, now.timestampMs),
      getUnlockedUntilMs(state.linkedEntitlement, now.timestampMs),
    ),
    latestStartMs: getLatestStartMs(state, now),
    ...(running && {
      running: {
        entryId: running.id,
        startMs: running.start,
        category: describeCategory(running.categoryId),
        sinceText: t('timer.since', {
          time: locale.formatTime(toLocalTime(getStartMoment(running)).minuteOfDay),
        }),
      },
    }),
    quickStartCategories: selectSurfaceCategories(state).map(({ id }) => describeCategory(id)),
    activeCategories: activeCategories.map(({ id }) => describeCategory(id)),
    appliedCommandIds: state.appliedCommandIds,
    ...(state.preferences.remindersEnabled && {
      reminder: {
        delayMs: FORGOTTEN_TIMER_MS,
        title: t('reminders.notification.title'),
        bodiesByCategoryId: Object.fromEntries(
          activeCategories.map(({ id, name }) => [id, t('reminders.notification.body', { name })]),
        ),
      },
    }),
    languageTag: locale.languageTag,
    texts: {
      stop: t('surfaces.stopTimer'),
      todayTotal: t('surfaces.todayTotal'),
      date: locale.formatDate(todayDate, 'short'),
      spokenTotal: `${locale.formatDate(todayDate, 'full')}: ${locale.formatSpokenDuration(todayMinutes)}`,
      weekBalance: `${t('balance.weekSoFar')} ${formatBalance(week.balanceToDateMinutes)}`,
      idle: t('timer.idleTitle'),
      locked: t('common.locked.badge'),
      lockedHint: t('surfaces.lockedHint'),
      noCategories: t('surfaces.noCategories'),
      sinceFormat: t('timer.since', { time: '%@' }),
      nothingRecorded: t('reminders.daily.notification.nothingRecorded'),
    },
  };
}
