import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Platform } from 'react-native';
import { useLayout } from '../components/ui/useLayout';
import { AbsencesScreen } from '../screens/absences/AbsencesScreen';
import { BalanceAdjustmentsScreen } from '../screens/balanceAdjustments/BalanceAdjustmentsScreen';
import { BudgetScreen } from '../screens/budgets/BudgetScreen';
import { CategoriesScreen } from '../screens/categories/CategoriesScreen';
import { ClassesScreen } from '../screens/classes/ClassesScreen';
import { DayDetailScreen } from '../screens/dayDetail/DayDetailScreen';
import { EntryListScreen } from '../screens/entryList/EntryListScreen';
import { LicencesScreen } from '../screens/licences/LicencesScreen';
import { PrivacyScreen } from '../screens/privacy/PrivacyScreen';
import { QuickAccessScreen } from '../screens/quickAccess/QuickAccessScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { BackupScreen } from '../screens/settings/BackupScreen';
import { GeneralScreen } from '../screens/settings/GeneralScreen';
import { RemindersScreen } from '../screens/settings/RemindersScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SyncScreen } from '../screens/sync/SyncScreen';
import { TimetableScreen } from '../screens/timetable/TimetableScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { WeekScreen } from '../screens/week/WeekScreen';
import { WorkSchedulesScreen } from '../screens/workSchedules/WorkSchedulesScreen';
import type { StackParamList, TabParamList } from './routes';
import { Sidebar } from './Sidebar';
import { TabBar } from './TabBar';
import { TabPreloader } from './TabPreloader';

const Tabs = createBottomTabNavigator<TabParamList>();
const Stack = createNativeStackNavigator<StackParamList>();

function TabStack({ initialRouteName }: { initialRouteName: keyof StackParamList }) {
  return (
    <Stack.Navigator initialRouteName={initialRouteName} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Today" getComponent={() => TodayScreen} />
      <Stack.Screen name="Week" getComponent={() => WeekScreen} />
      <Stack.Screen name="Reports" getComponent={() => ReportsScreen} />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen name="DayDetail" getComponent={() => DayDetailScreen} />
      <Stack.Screen name="Absences" getComponent={() => AbsencesScreen} />
      <Stack.Screen name="EntryList" getComponent={() => EntryListScreen} />
      <Stack.Screen name="Budget" getComponent={() => BudgetScreen} />
      <Stack.Screen name="Categories" getComponent={() => CategoriesScreen} />
      <Stack.Screen name="Classes" getComponent={() => ClassesScreen} />
      <Stack.Screen name="Timetable" getComponent={() => TimetableScreen} />
      <Stack.Screen name="WorkSchedules" getComponent={() => WorkSchedulesScreen} />
      <Stack.Screen name="BalanceAdjustments" getComponent={() => BalanceAdjustmentsScreen} />
      <Stack.Screen name="Reminders" getComponent={() => RemindersScreen} />
      <Stack.Screen name="QuickAccess" getComponent={() => QuickAccessScreen} />
      <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
      <Stack.Screen name="Sync" getComponent={() => SyncScreen} />
      <Stack.Screen name="General" getComponent={() => GeneralScreen} />
      <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
      <Stack.Screen name="Licences" getComponent={() => LicencesScreen} />
    </Stack.Navigator>
  );
}

export function TabNavigator() {
  const { isWide } = useLayout();
  return (
    <Tabs.Navigator
      // A browser's Back button leads to the previous page, and Android's to the first tab.
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      tabBar={(props) => (
        <>
          {isWide ? <Sidebar {...props} /> : <TabBar {...props} />}
          <TabPreloader navigation={props.navigation} />
        </>
      )}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
    >
      <Tabs.Screen name="TodayTab">{() => <TabStack initialRouteName="Today" />}</Tabs.Screen>
      <Tabs.Screen name="WeekTab">{() => <TabStack initialRouteName="Week" />}</Tabs.Screen>
      <Tabs.Screen name="ReportsTab">{() => <TabStack initialRouteName="Reports" />}</Tabs.Screen>
      <Tabs.Screen name="SettingsTab">{() => <TabStack initialRouteName="Settings" />}</Tabs.Screen>
    </Tabs.Navigator>
  );
}
