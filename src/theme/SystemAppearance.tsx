import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance as NativeAppearance, Platform } from 'react-native';
import type { Appearance } from '../domain/records/appearance';
import { useTheme } from './ThemeProvider';

/** Matches what the system draws to the theme: status bar, window, alerts and pickers. */
export function SystemAppearance({ appearance }: { appearance: Appearance }) {
  const { scheme, colors } = useTheme();
  useEffect(() => {
    if (Platform.OS === 'web') return;
    NativeAppearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
  }, [appearance]);
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors.background]);
  return <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />;
}
