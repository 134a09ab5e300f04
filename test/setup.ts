import { createElement } from 'react';

// Without a cache, the first test of a platform also compiles the app and React Native.
jest.setTimeout(120_000);

// Reanimated's Jest resolver selects the web build of worklets. Its `getUIRuntimeHolder` throws,
// and gesture-handler calls it on import.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Testing Library recognizes a switch only by its iOS host name and props.
jest.mock('react-native/Libraries/Components/Switch/AndroidSwitchNativeComponent', () => ({
  __esModule: true,
  default: (props: { on: boolean; enabled: boolean }) =>
    jest
      .requireActual('react')
      .createElement('RCTSwitch', { ...props, value: props.on, disabled: !props.enabled }),
  Commands: { setNativeValue: jest.fn() },
}));

// React reads this clock for every fiber, and the preset's `jest.fn` would record each call.
performance.now = () => 0;

// React captures a stack trace for the first 10,000 elements of each second, which is slow on the
// deep stack of a render. The clock is constant, so these elements use up the limit for the file.
for (let index = 0; index < 10_000; index++) createElement('View');
