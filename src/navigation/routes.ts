import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { EntryDraft } from '../domain/entries/entryDraft';
import type { AbsenceType } from '../domain/records/records';
import type { ReportPeriod } from '../domain/reports/reportRange';
import type { ListFilters } from '../domain/search/entrySearch';
import type { CalendarDate, DateRange } from '../domain/time/calendarDate';
import type { SlotFields } from '../domain/timetable/timetable';

/** The screens of a tab's stack. Every tab can push every screen, so Back returns to that tab. */
export type StackParamList = {
  Today: undefined;
  /** Shows the week that contains `date`, and this week without one. */
  Week: { date?: CalendarDate } | undefined;
  /** Shows this month without a `period`. */
  Reports: { period: ReportPeriod } | undefined;
  Settings: undefined;
  DayDetail: { date: CalendarDate };
  Absences: { date?: CalendarDate } | undefined;
  /** `reportRange` is the period that the filter offers. */
  EntryList: { reportRange: DateRange; filters?: ListFilters };
  Budget: { budgetId: string };
  Categories: undefined;
  Classes: undefined;
  Timetable: undefined;
  WorkSchedules: undefined;
  BalanceAdjustments: undefined;
  Reminders: undefined;
  QuickAccess: undefined;
  Backup: undefined;
  Sync: undefined;
  General: undefined;
  Privacy: undefined;
  Licences: undefined;
};

export type TabParamList = {
  TodayTab: NavigatorScreenParams<StackParamList> | undefined;
  WeekTab: NavigatorScreenParams<StackParamList> | undefined;
  ReportsTab: NavigatorScreenParams<StackParamList> | undefined;
  SettingsTab: NavigatorScreenParams<StackParamList> | undefined;
};

/** An editor without a record's id creates a new record. */
export type SheetParamList = {
  /** `draft` fills in a new entry, which takes `entryId` as its id if one is given. */
  EntryEditor: { entryId?: string; draft?: Partial<EntryDraft> };
  CatchUp: undefined;
  AbsenceEditor: { absenceId?: string; date?: CalendarDate; type?: AbsenceType };
  BudgetEditor: { startYear: number; budgetId?: string };
  CategoryEditor: { categoryId?: string };
  MoveEntries: { categoryId: string };
  /** `fromDate` is the first date to which a change applies. `fields` fills in a new slot. */
  SlotEditor: { fromDate: CalendarDate; slotId?: string; fields?: Partial<SlotFields> };
  TimetableFromWeek: { fromDate: CalendarDate };
  /** With `timetableId`, moves the start of that later timetable. */
  NewTimetable: { timetableId?: string };
  ClassEditor: { className: string };
  ScheduleEditor: { scheduleId?: string };
  HolidayPrompt: { year: DateRange };
  DayCounts: { year: DateRange };
  AdjustmentEditor: { adjustmentId?: string };
  /** `date` picks the school year that is offered first. */
  PublicHolidays: { date?: CalendarDate } | undefined;
  CalendarImport: { date?: CalendarDate } | undefined;
  ImportHours: undefined;
  Restore: undefined;
  Export: { range: DateRange };
  BudgetExport: { budgetId: string };
  Subscription: undefined;
  SyncCode: { purpose: 'setUp' | 'changeCode' };
  JoinSync: undefined;
};

export type RootParamList = SheetParamList & {
  Onboarding: undefined;
  FirstSync: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

type AppParamList = RootParamList & StackParamList;

export type ScreenProps<Name extends keyof AppParamList> = NativeStackScreenProps<
  AppParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends AppParamList {}
  }
}
