import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { advanceTime } from './renderApp';

/** Calls the `change` listeners that were added to React Native's mock of `AppState`. */
export async function returnToForeground(): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls
    .filter(([type], index) => type === 'change' && !results[index].value.remove.mock.calls.length)
    .map(([, listener]) => listener);
  await act(() => listeners.forEach((listener) => listener('active')));
  await advanceTime(0);
}
