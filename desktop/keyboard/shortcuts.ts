/** The digits 1 to 9 map to the first nine quick-start categories. */
export const CATEGORY_SHORTCUT_COUNT = 9;

export const COMMAND_KEYS = { stop: 'S', addTime: 'A', floatingWindow: 'F', help: '?' } as const;

export type Command = keyof typeof COMMAND_KEYS;

export type Shortcut = { command: Command } | { command: 'toggleCategory'; categoryIndex: number };

type KeyPress = Pick<
  KeyboardEvent,
  'key' | 'code' | 'altKey' | 'ctrlKey' | 'metaKey' | 'shiftKey' | 'repeat'
>;

export function findShortcut(keyPress: KeyPress): Shortcut | null {
  const { key, code, altKey, ctrlKey, metaKey, shiftKey, repeat } = keyPress;
  if (altKey || ctrlKey || metaKey || repeat) return null;
  const commands = Object.keys(COMMAND_KEYS) as Command[];
  const command = commands.find((name) => COMMAND_KEYS[name] === key.toUpperCase());
  if (command) return { command };
  // The code covers layouts such as AZERTY, whose digit row types other characters without Shift.
  const rowDigit = shiftKey ? undefined : /^Digit([1-9])$/.exec(code)?.[1];
  const digit = /^[1-9]$/.exec(key)?.[0] ?? rowDigit;
  return digit ? { command: 'toggleCategory', categoryIndex: Number(digit) - 1 } : null;
}
