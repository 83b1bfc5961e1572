import {
  fireEventAsync,
  screen,
  userEvent,
  within,
} from '@testing-library/react-native';
import { DATE_INPUT_LABEL } from '../../dev/standIns/DatePicker';
import type { CalendarDate } from '../../src/domain/types';

/** Waits for an alert and presses one of its buttons. */
export async function pressAlertButton(name: string): Promise<void> {
  const alert = await screen.findByRole('alertdialog');
  await userEvent.press(within(alert).getByRole('button', { name }));
}

/** Selects `date` in the open date picker. */
export async function pickDate(date: CalendarDate): Promise<void> {
  // Not userEvent: the picker unmounts before the events that follow the change.
  await fireEventAsync.changeText(
    await screen.findByLabelText(DATE_INPUT_LABEL),
    date,
  );
}

/** Moves `slider` to `score` one step at a time. */
export async function setSliderScore(
  slider: ReturnType<typeof screen.getByRole>,
  score: number,
): Promise<void> {
  const difference = score - slider.props['aria-valuenow'];
  const key = difference > 0 ? 'ArrowRight' : 'ArrowLeft';
  for (let step = 0; step < Math.abs(difference); step += 1) {
    await fireEventAsync(slider, 'keyDown', { key, preventDefault: jest.fn() });
  }
}
