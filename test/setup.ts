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
