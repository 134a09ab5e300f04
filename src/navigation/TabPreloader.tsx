import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';

/** Late enough that a timer tap right after the launch does not wait for either tab. */
const PRELOAD_DELAYS_MS = { WeekTab: 2000, ReportsTab: 3000 };

/** Renders Week and Reports behind the selected tab, so that opening them only displays them. */
export function TabPreloader({ navigation }: Pick<BottomTabBarProps, 'navigation'>) {
  useEffect(() => {
    const timeoutIds = Object.entries(PRELOAD_DELAYS_MS).map(([name, delayMs]) =>
      setTimeout(() => navigation.preload(name), delayMs),
    );
    return () => timeoutIds.forEach(clearTimeout);
  }, [navigation]);
  return null;
}
