import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_200ExtraLight } from '@expo-google-fonts/inter/200ExtraLight';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { fontFamily } from './tokens';

// Each weight is imported by its own path, so that the bundle holds only these files.
export const FONT_ASSETS = {
  [fontFamily.extraLight]: Inter_200ExtraLight,
  [fontFamily.regular]: Inter_400Regular,
  [fontFamily.semiBold]: Inter_600SemiBold,
  [fontFamily.bold]: Inter_700Bold,
  ...Ionicons.font,
};
