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
  // The route object changes with every navigation inside its tab, unlike its name and key.
  const selectedName = state.routes[state.index]?.name;
  const selectedKey = state.routes[state.index]?.key;
  return TABS.map(({ name, labelKey, icon, selectedIcon }) => {
    const isSelected = selectedName === name;
    return {
      label: t(`common.tabs.${labelKey}`),
      icon: isSelected ? selectedIcon : icon,
      isSelected,
      onPress: () => {
        // On this event the selected tab's stack returns to its first screen.
        if (isSelected) {
          navigation.emit({ type: 'tabPress', target: selectedKey, canPreventDefault: true });
        } else {
          navigation.navigate(name);
        }
      },
    };
  });
}
