import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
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
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SyncScreen } from '../screens/sync/SyncScreen';
import { TimetableScreen } from '../screens/timetable/TimetableScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { WeekScreen } from '../screens/week/WeekScreen';
import { WorkSchedulesScreen } from '../screens/workSchedules/WorkSchedulesScreen';
import type { StackParamList, TabParamList } from './routes';
import { Sidebar } from './Sidebar';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();
const Stack = createNativeStackNavigator<StackParamList>();

function TabStack({ initialRouteName }: { initialRouteName: keyof StackParamList }) {
  return (
    <Stack.Navigator initialRouteName={initialRouteName} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Today" component={TodayScreen} />
      <Stack.Screen name="Week" component={WeekScreen} />
      <Stack.Screen name="Reports" component={ReportsScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="DayDetail" component={DayDetailScreen} />
      <Stack.Screen name="Absences" component={AbsencesScreen} />
      <Stack.Screen name="EntryList" component={EntryListScreen} />
      <Stack.Screen name="Budget" component={BudgetScreen} />
      <Stack.Screen name="Categories" component={CategoriesScreen} />
      <Stack.Screen name="Classes" component={ClassesScreen} />
      <Stack.Screen name="Timetable" component={TimetableScreen} />
      <Stack.Screen name="WorkSchedules" component={WorkSchedulesScreen} />
      <Stack.Screen name="BalanceAdjustments" component={BalanceAdjustmentsScreen} />
      <Stack.Screen name="QuickAccess" component={QuickAccessScreen} />
      <Stack.Screen name="Sync" component={SyncScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
    </Stack.Navigator>
  );
}

export function TabNavigator() {
  const { isWide } = useLayout();
  return (
    <Tabs.Navigator
      tabBar={(props) => (isWide ? <Sidebar {...props} /> : <TabBar {...props} />)}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
    >
      <Tabs.Screen name="TodayTab">{() => <TabStack initialRouteName="Today" />}</Tabs.Screen>
      <Tabs.Screen name="WeekTab">{() => <TabStack initialRouteName="Week" />}</Tabs.Screen>
      <Tabs.Screen name="ReportsTab">{() => <TabStack initialRouteName="Reports" />}</Tabs.Screen>
      <Tabs.Screen name="SettingsTab">{() => <TabStack initialRouteName="Settings" />}</Tabs.Screen>
    </Tabs.Navigator>
  );
}
