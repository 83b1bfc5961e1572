import Slider from '@react-native-community/slider';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScoreSlider } from '../../src/services/native/ScoreSlider';

function renderSlider(value: number) {
  const onValueChange = jest.fn();
  render(
    <ScoreSlider
      accessibilityLabel="Food"
      value={value}
      fillColor="red"
      trackColor="grey"
      onValueChange={onValueChange}
    />,
  );
  return onValueChange;
}

function dragTo(position: number) {
  fireEvent(screen.UNSAFE_getByType(Slider), 'valueChange', position);
}

function performAction(actionName: string) {
  fireEvent(screen.getByLabelText('Food'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

test('reports a whole number', () => {
  const onValueChange = renderSlider(5);

  dragTo(6.9999995);

  expect(onValueChange.mock.calls).toEqual([[7]]);
});

test('reports nothing while the score is unchanged', () => {
  const onValueChange = renderSlider(5);

  dragTo(5);

  expect(onValueChange).not.toHaveBeenCalled();
});

test('reads out the score', () => {
  renderSlider(8);

  expect(
    screen.getByRole('adjustable', { name: 'Food' }),
  ).toHaveAccessibilityValue({ text: '8 out of 10' });
});

test.each([
  ['increment', 6],
  ['decrement', 4],
])('a screen reader’s %s changes 5 to %d', (actionName, expectedScore) => {
  const onValueChange = renderSlider(5);

  performAction(actionName);

  expect(onValueChange.mock.calls).toEqual([[expectedScore]]);
});

test('a screen reader cannot go past 10', () => {
  const onValueChange = renderSlider(10);

  performAction('increment');

  expect(onValueChange).not.toHaveBeenCalled();
});
