import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { AppState } from 'react-native';

/**
 * Reports each URL that the system opens, once. The `url` event alone misses a launch, an app-icon
 * action on iOS, and an Android activity that starts in a runtime that a widget has started.
 * expo-linking holds the latest URL in all of these cases.
 */
export function subscribeToSystemLinks(listener: (url: string) => void): void {
  function consumeUrl(): void {
    const url = getLinkingURL();
    if (!url) return;
    clearInitialURL();
    listener(url);
  }

  addEventListener('url', consumeUrl);
  AppState.addEventListener('change', consumeUrl);
  consumeUrl();
}
