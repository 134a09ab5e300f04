import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useLocale } from '../locales/LocaleProvider';
import type { IconName } from '../theme/icons';

const TABS = [
  { name: 'TodayTab', labelKey: 'today', icon: 'timerOutline', selectedIcon: 'timer' },
  { name: 'WeekTab', labelKey: 'week', icon: 'calendarOutline', selectedIcon: 'calendar' },
  { name: 'ReportsTab', labelKey: 'reports', icon: 'chartOutline', selectedIcon: 'chart' },
  { name: 'SettingsTab', labelKey: 'settings', icon: 'settingsOutline', selectedIcon: 'settings' },
] as const;

export interface TabItem {
  label: string;
  icon: IconName;
  isSelected: boolean;
  onPress: () => void;
}

export function useTabItems({ state, navigation }: BottomTabBarProps): TabItem[] {
  const { t } = useLocale();
  const selectedRoute = state.routes[state.index];
  return TABS.map(({ name, labelKey, icon, selectedIcon }) => {
    const isSelected = selectedRoute?.name === name;
    return {
      label: t(`common.tabs.${labelKey}`),
      icon: isSelected ? selectedIcon : icon,
      isSelected,
      onPress: () => {
        // On this event the selected tab's stack returns to its first screen.
        if (isSelected) {
          navigation.emit({ type: 'tabPress', target: selectedRoute.key, canPreventDefault: true });
        } else {
          navigation.navigate(name);
        }
      },
    };
  });
}
