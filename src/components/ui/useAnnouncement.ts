import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `message` to the screen reader when it appears or changes, except on a hidden screen. */
export function useAnnouncement(message: string | null): void {
  // `undefined` outside a screen, as in a toast.
  const navigation = use(NavigationContext);
  useEffect(() => {
    const isHidden = navigation !== undefined && !navigation.isFocused();
    if (message && !isHidden) AccessibilityInfo.announceForAccessibility(message);
  }, [message, navigation]);
}
