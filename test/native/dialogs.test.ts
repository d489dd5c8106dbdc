import { Alert } from 'react-native';

import { dialogs } from '@/lib/native/dialogs';

const alert = jest.spyOn(Alert, 'alert');

function openConfirmation() {
  const answer = dialogs.confirm({
    title: 'Delete this cruise?',
    message: 'Its points are deleted too.',
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  const [, , buttons, options] = alert.mock.lastCall!;
  return { answer, buttons: buttons!, options: options! };
}

test('a destructive confirmation offers Cancel first', () => {
  expect(openConfirmation().buttons).toMatchObject([
    { text: 'Cancel', style: 'cancel' },
    { text: 'Delete', style: 'destructive' },
  ]);
});

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves to %s', async (label, expected) => {
  const { answer, buttons } = openConfirmation();

  buttons.find(({ text }) => text === label)!.onPress!();

  expect(await answer).toBe(expected);
});

test('dismissing the dialog resolves to false', async () => {
  const { answer, options } = openConfirmation();

  options.onDismiss!();

  expect(await answer).toBe(false);
});

test('an alert shows its title and message', () => {
  dialogs.alert('Couldn’t save', 'Try again.');

  expect(alert).toHaveBeenLastCalledWith('Couldn’t save', 'Try again.');
});
