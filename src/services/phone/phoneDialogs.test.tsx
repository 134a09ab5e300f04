import { Alert } from 'react-native';
import { phoneDialogs } from './phoneDialogs';

function requestDeletion() {
  const alert = jest.spyOn(Alert, 'alert');
  const result = phoneDialogs.requestConfirmation({
    title: 'Delete entry?',
    message: 'This cannot be undone.',
    confirmLabel: 'Delete',
    cancelLabel: 'Cancel',
    isDestructive: true,
  });
  const [, , buttons, options] = alert.mock.lastCall;
  return { result, buttons, options };
}

it.each([
  ['Delete', true],
  ['Cancel', false],
])('resolves a press on %s to %s', async (label, expected) => {
  const { result, buttons } = requestDeletion();

  buttons.find((button) => button.text === label).onPress();

  await expect(result).resolves.toBe(expected);
});

it('resolves to false when the dialog is dismissed', async () => {
  const { result, options } = requestDeletion();

  options.onDismiss();

  await expect(result).resolves.toBe(false);
});
