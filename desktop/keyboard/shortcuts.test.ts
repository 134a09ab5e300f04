import { findShortcut } from './shortcuts';

const NO_MODIFIERS = {
  altKey: false,
  ctrlKey: false,
  metaKey: false,
  shiftKey: false,
  repeat: false,
};

it.each([
  ['a digit', '1', 'Digit1', { command: 'toggleCategory', categoryIndex: 0 }],
  ['a digit on the number pad', '9', 'Numpad9', { command: 'toggleCategory', categoryIndex: 8 }],
  ['the digit row on AZERTY', 'é', 'Digit2', { command: 'toggleCategory', categoryIndex: 1 }],
  ['a letter with Caps Lock', 'S', 'KeyS', { command: 'stop' }],
  ['a letter by its label, not its position', 'a', 'KeyQ', { command: 'addTime' }],
  ['zero', '0', 'Digit0', null],
  ['the number pad without Num Lock', 'End', 'Numpad1', null],
])('maps %s', (_name, key, code, expected) => {
  expect(findShortcut({ ...NO_MODIFIERS, key, code })).toEqual(expected);
});

it.each([
  ['!', null],
  ['1', { command: 'toggleCategory', categoryIndex: 0 }],
])('maps Shift with the digit row by its character, "%s"', (key, expected) => {
  expect(findShortcut({ ...NO_MODIFIERS, shiftKey: true, key, code: 'Digit1' })).toEqual(expected);
});

it.each(['altKey', 'ctrlKey', 'metaKey', 'repeat'])('ignores a key with %s', (flag) => {
  expect(findShortcut({ ...NO_MODIFIERS, key: '1', code: 'Digit1', [flag]: true })).toBeNull();
});
