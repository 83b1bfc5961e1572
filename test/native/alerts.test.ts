import { Alert, Platform } from 'react-native';
import { alertService } from '../../src/services/native/alerts';

function showDuplicateAlert() {
  const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation();
  const choice = alertService.showAlert({
    title: 'Use existing place?',
    actions: [
      { id: 'new', label: 'Add as new' },
      { id: 'existing', label: 'Use existing' },
    ],
    dismissLabel: 'Cancel',
  });
  const [, , buttons = [], options] = alertSpy.mock.lastCall!;
  return { choice, buttons, options };
}

test.each([
  ['Use existing', 'existing'],
  ['Add as new', 'new'],
  ['Cancel', null],
])('pressing "%s" resolves to %s', async (label, expectedId) => {
  const { choice, buttons } = showDuplicateAlert();

  buttons.find(({ text }) => text === label)?.onPress?.();

  expect(await choice).toBe(expectedId);
});

test('resolves to null when Android back dismisses the alert', async () => {
  const { choice, options } = showDuplicateAlert();

  options?.onDismiss?.();

  expect(await choice).toBeNull();
});

test('orders the buttons by the platform’s convention', () => {
  const { buttons } = showDuplicateAlert();

  expect(buttons.map(({ text }) => text)).toEqual(
    Platform.OS === 'ios'
      ? ['Cancel', 'Use existing', 'Add as new']
      : ['Cancel', 'Add as new', 'Use existing'],
  );
});
