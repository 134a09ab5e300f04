import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { Platform } from 'react-native';
import { useIsDownloadingAccount } from '../components/sync/useSync';
import { useStoreState } from '../hooks/useStoreState';
import { AbsenceEditorSheet } from '../screens/absenceEditor/AbsenceEditorSheet';
import { AdjustmentEditorSheet } from '../screens/balanceAdjustments/AdjustmentEditorSheet';
import { BudgetEditorSheet } from '../screens/budgetEditor/BudgetEditorSheet';
import { CalendarImportSheet } from '../screens/calendarImport/CalendarImportSheet';
import { CatchUpSheet } from '../screens/catchUp/CatchUpSheet';
import { CategoryEditorSheet } from '../screens/categoryEditor/CategoryEditorSheet';
import { ClassEditorSheet } from '../screens/classes/ClassEditorSheet';
import { EntryEditorSheet } from '../screens/entryEditor/EntryEditorSheet';
import { BudgetExportSheet } from '../screens/export/BudgetExportSheet';
import { ExportSheet } from '../screens/export/ExportSheet';
import { ImportHoursSheet } from '../screens/importHours/ImportHoursSheet';
import { MoveEntriesSheet } from '../screens/moveEntries/MoveEntriesSheet';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PublicHolidaysSheet } from '../screens/publicHolidays/PublicHolidaysSheet';
import { RestoreSheet } from '../screens/restore/RestoreSheet';
import { ScheduleEditorSheet } from '../screens/scheduleEditor/ScheduleEditorSheet';
import { DayCountsSheet } from '../screens/schoolYearPlan/DayCountsSheet';
import { HolidayPromptSheet } from '../screens/schoolYearPlan/HolidayPromptSheet';
import { SlotEditorSheet } from '../screens/slotEditor/SlotEditorSheet';
import { SubscriptionSheet } from '../screens/subscription/SubscriptionSheet';
import { FirstSyncScreen } from '../screens/sync/FirstSyncScreen';
import { JoinSheet } from '../screens/sync/JoinSheet';
import { SyncCodeSheet } from '../screens/sync/SyncCodeSheet';
import { NewTimetableSheet } from '../screens/timetable/NewTimetableSheet';
import { TimetableFromWeekSheet } from '../screens/timetableFromWeek/TimetableFromWeekSheet';
import { selectIsOnboarded } from '../store/selectors';
import type { RootParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Root = createNativeStackNavigator<RootParamList>();

const SHEET_OPTIONS: NativeStackNavigationOptions =
  Platform.OS === 'ios'
    ? { presentation: 'modal' }
    : { presentation: 'transparentModal', animation: 'fade_from_bottom' };

// With inline requires, `getComponent` defers the evaluation of a screen until it opens.
export function RootNavigator() {
  const isOnboarded = useStoreState(selectIsOnboarded);
  const isDownloading = useIsDownloadingAccount();
  const rootName = isOnboarded ? 'Tabs' : isDownloading ? 'FirstSync' : 'Onboarding';
  return (
    <Root.Navigator screenOptions={{ headerShown: false }}>
      {rootName === 'Tabs' && <Root.Screen name="Tabs" getComponent={() => TabNavigator} />}
      {rootName === 'FirstSync' && (
        <Root.Screen name="FirstSync" getComponent={() => FirstSyncScreen} />
      )}
      {rootName === 'Onboarding' && (
        <Root.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
      )}
      {/* The key closes a sheet that ends onboarding, as a restore does. */}
      <Root.Group navigationKey={rootName} screenOptions={SHEET_OPTIONS}>
        <Root.Screen
          name="EntryEditor"
          getComponent={() => EntryEditorSheet}
          getId={({ params }) => params.entryId}
        />
        <Root.Screen name="CatchUp" getComponent={() => CatchUpSheet} />
        <Root.Screen name="AbsenceEditor" getComponent={() => AbsenceEditorSheet} />
        <Root.Screen name="BudgetEditor" getComponent={() => BudgetEditorSheet} />
        <Root.Screen name="CategoryEditor" getComponent={() => CategoryEditorSheet} />
        <Root.Screen name="MoveEntries" getComponent={() => MoveEntriesSheet} />
        <Root.Screen name="SlotEditor" getComponent={() => SlotEditorSheet} />
        <Root.Screen name="NewTimetable" getComponent={() => NewTimetableSheet} />
        <Root.Screen name="ClassEditor" getComponent={() => ClassEditorSheet} />
        <Root.Screen name="TimetableFromWeek" getComponent={() => TimetableFromWeekSheet} />
        <Root.Screen name="ScheduleEditor" getComponent={() => ScheduleEditorSheet} />
        <Root.Screen name="HolidayPrompt" getComponent={() => HolidayPromptSheet} />
        <Root.Screen name="DayCounts" getComponent={() => DayCountsSheet} />
        <Root.Screen name="AdjustmentEditor" getComponent={() => AdjustmentEditorSheet} />
        <Root.Screen name="PublicHolidays" getComponent={() => PublicHolidaysSheet} />
        <Root.Screen name="CalendarImport" getComponent={() => CalendarImportSheet} />
        <Root.Screen name="ImportHours" getComponent={() => ImportHoursSheet} />
        <Root.Screen name="Restore" getComponent={() => RestoreSheet} />
        <Root.Screen name="Export" getComponent={() => ExportSheet} />
        <Root.Screen name="BudgetExport" getComponent={() => BudgetExportSheet} />
        <Root.Screen name="Subscription" getComponent={() => SubscriptionSheet} />
        <Root.Screen name="SyncCode" getComponent={() => SyncCodeSheet} />
        <Root.Screen name="JoinSync" getComponent={() => JoinSheet} />
      </Root.Group>
    </Root.Navigator>
  );
}
