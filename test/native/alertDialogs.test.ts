import {Alert} from 'react-native';
import {alertDialogs} from '../../src/services/native/alertDialogs';

function showConfirmation(isDestructive = true) {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation();
  const result = alertDialogs.confirmAction({
    title: 'Discard this run?',
    message: 'This cannot be undone.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep',
    isDestructive,
  });
  const [, , buttons, options] = alert.mock.lastCall;
  return {result, buttons, options};
}

test.each([
  ['Discard', true],
  ['Keep', false],
])('pressing %s resolves to %p', async (label, expected) => {
  const {result, buttons} = showConfirmation();
  buttons.find(({text}) => text === label).onPress();
  expect(await result).toBe(expected);
});

test.each([
  [true, 'destructive'],
  [false, 'default'],
])(
  'isDestructive %p gives the confirm button the %s style',
  (isDestructive, expectedStyle) => {
    const {buttons} = showConfirmation(isDestructive);
    expect(buttons[1].style).toBe(expectedStyle);
  },
);

test('dismissing the dialog resolves to false', async () => {
  const {result, options} = showConfirmation();
  options.onDismiss();
  expect(await result).toBe(false);
});
