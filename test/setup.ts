import { setTimeout } from 'node:timers/promises';
import { setUpTests } from 'react-native-reanimated';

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

setUpTests();

// Importing Reanimated schedules a frame, which would otherwise run after a short test file ends.
beforeAll(() => setTimeout(1));
