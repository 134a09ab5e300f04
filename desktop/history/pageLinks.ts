import type { InitialState, NavigationState, PartialState } from '@react-navigation/native';
import { z } from 'zod';
import {
  findRangeError,
  RANGE_PRESETS,
  type ReportPeriod,
} from '../../src/domain/reports/reportRange';
import { isInRange, SUPPORTED_DATES } from '../../src/domain/time/calendarDate';
import type { StackParamList } from '../../src/navigation/routes';

type State = PartialState<NavigationState>;
type PageName = keyof StackParamList;

const TAB_PAGES: readonly string[] = ['Today', 'Week', 'Reports', 'Settings'] satisfies PageName[];
const PAGE_SEPARATOR = '-to-';
const VALUE_SEPARATOR = '.';

const dateSchema = z.iso.date().refine((date) => isInRange(date, SUPPORTED_DATES));
const noParams = z.tuple([]).transform(() => undefined);
const dateParams = z.tuple([dateSchema]).transform(([date]) => ({ date }));
const rangeSchema = z
  .tuple([dateSchema, dateSchema])
  .transform(([fromDate, toDate]) => ({ fromDate, toDate }))
  .refine((range) => findRangeError(range) === null);
const periodSchema = z.union([
  z
    .tuple([z.enum(RANGE_PRESETS), dateSchema.optional()])
    .transform(([mode, date]) => ({ mode, date })),
  rangeSchema.transform((range) => ({ mode: 'custom' as const, range })),
]);

/** Converts the values in a link to the page's parameters. */
const PARAM_SCHEMAS: { [Name in PageName]: z.ZodType<StackParamList[Name]> } = {
  Today: noParams,
  Week: noParams.or(dateParams),
  Reports: noParams.or(periodSchema.transform((period) => ({ period }))),
  Settings: noParams,
  DayDetail: dateParams,
  Absences: noParams.or(dateParams),
  EntryList: rangeSchema.transform((reportRange) => ({ reportRange })),
  Budget: z.tuple([z.string()]).transform(([budgetId]) => ({ budgetId })),
  Categories: noParams,
  Classes: noParams,
  Timetable: noParams,
  WorkSchedules: noParams,
  BalanceAdjustments: noParams,
  Reminders: noParams,
  QuickAccess: noParams,
  Backup: noParams,
  Sync: noParams,
  General: noParams,
  Privacy: noParams,
  Licences: noParams,
};

/** A link holds dates and ids only, because the browser's history keeps it. */
type LinkedParams = Partial<
  StackParamList['DayDetail'] &
    StackParamList['Budget'] &
    StackParamList['EntryList'] &
    StackParamList['Reports']
>;

function listPeriodValues(period: ReportPeriod) {
  return period.mode === 'custom'
    ? [period.range.fromDate, period.range.toDate]
    : [period.mode, period.date];
}

function formatPage({ name, params }: { name: string; params?: object }): string {
  const { date, budgetId, reportRange, period }: LinkedParams = params ?? {};
  const periodValues = period ? listPeriodValues(period) : [];
  return [name, date, budgetId, reportRange?.fromDate, reportRange?.toDate, ...periodValues]
    .filter(Boolean)
    .join(VALUE_SEPARATOR);
}

function parsePage(text: string) {
  const [name = '', ...values] = text.split(VALUE_SEPARATOR);
  if (!Object.hasOwn(PARAM_SCHEMAS, name)) return [];
  const result = PARAM_SCHEMAS[name as PageName].safeParse(values);
  return result.success ? [{ name, params: result.data }] : [];
}

/** Returns the selected tab's stack, as in `Week-to-DayDetail.2027-01-11`. Sheets are omitted. */
export function formatPageLink(state: InitialState): string {
  const tabs = state.routes.find(({ name }) => name === 'Tabs')?.state;
  const tab = tabs?.routes[tabs.index ?? 0];
  if (!tab) return 'Today';
  // A stack has no state before its first action.
  return tab.state?.routes.map(formatPage).join(PAGE_SEPARATOR) ?? tab.name.replace(/Tab$/, '');
}

/** Skips a page that is unknown or has invalid values. Without a tab's page, returns Today. */
export function parsePageLink(link: string): State {
  const pages = link.split(PAGE_SEPARATOR).flatMap(parsePage);
  const routes = TAB_PAGES.includes(pages[0]?.name ?? '') ? pages : [{ name: 'Today' }];
  const tab = { name: `${routes[0]?.name}Tab`, state: { routes } };
  return { routes: [{ name: 'Tabs', state: { routes: [tab] } }] };
}
