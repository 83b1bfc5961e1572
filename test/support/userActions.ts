import {
  act,
  fireEventAsync,
  screen,
  userEvent,
  within,
} from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';
import { SCORE_LABELS, SCORE_NAMES } from '../../src/domain/scores';
import type { Scores } from '../../src/domain/types';
import type { TabParamList } from '../../src/navigation/types';
import { setSliderScore } from './standInActions';

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function openTab(name: keyof TabParamList): Promise<void> {
  await userEvent.press(await screen.findByLabelText(name));
}

/** Requires fake timers. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Replaces the text of the field labelled `label`. */
export async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** Presses the native header's back button, which Jest does not render. */
export async function pressBack(): Promise<void> {
  const topScreen = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1)!;
  await fireEventAsync(topScreen, 'headerBackButtonClicked');
}

/** Goes from Places to the visit form for a manually added place. */
export async function startVisitAtNewPlace(name: string): Promise<void> {
  await pressButton('New visit');
  await pressButton('Add manually');
  await fillField('Name', name);
  await pressButton('Use this place');
}

/** Goes from Places to the visit form for an existing place. */
export async function startVisitAt(name: string): Promise<void> {
  await pressButton('New visit');
  await screen.findByText('Where did you eat?');
  await pressButton(new RegExp(name));
  await screen.findByRole('button', { name: 'Save visit' });
}

/** Returns queries within the form's dish card at `dishNumber`, counting from 1. */
export function withinDishCard(dishNumber: number) {
  return within(screen.getByLabelText(`Dish ${dishNumber}`));
}

export async function addDish(name: string, scores?: Scores): Promise<void> {
  await pressButton('Add dish');
  const card = withinDishCard(screen.getAllByLabelText('Dish name').length);
  await userEvent.paste(card.getByLabelText('Dish name'), name);
  for (const scoreName of scores ? SCORE_NAMES : []) {
    const slider = card.getByRole('slider', { name: SCORE_LABELS[scoreName] });
    await setSliderScore(slider, scores![scoreName]);
  }
}

/** Saves the visit form and waits for Visit detail. */
export async function saveVisit(): Promise<void> {
  await pressButton('Save visit');
  await screen.findByRole('button', { name: 'Delete visit' });
}

export async function deleteAllData(): Promise<void> {
  await openTab('Settings');
  await pressButton('Delete all data');
  await fillField('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete all data');
  await screen.findByText('No places yet');
}
