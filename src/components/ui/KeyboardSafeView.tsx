import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

/** For the scroll view inside a `KeyboardSafeView`. On iOS its insets make room for the keyboard. */
export const KEYBOARD_SCROLL_PROPS = {
  automaticallyAdjustKeyboardInsets: true,
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'interactive',
} as const satisfies ScrollViewProps;

/** An edge-to-edge Android window does not shrink for the keyboard, so this view does. */
export function KeyboardSafeView(props: { style: StyleProp<ViewStyle>; children: ReactNode }) {
  return <KeyboardAvoidingView behavior="padding" enabled={Platform.OS === 'android'} {...props} />;
}
