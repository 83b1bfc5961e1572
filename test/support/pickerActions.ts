import { screen } from '@testing-library/react-native';
import { pressButton, saveVisit } from './userActions';

export const PIN = { latitude: 51.5, longitude: -0.1 };

/** Opens Pick on map for a new visit. */
export async function openPicker(): Promise<void> {
  await pressButton('New visit');
  await pressButton('Pick on map');
  await screen.findByTestId('map');
}

/** Accepts the picked place, and saves a visit to it. */
export async function savePickedPlace(): Promise<void> {
  await pressButton('Use this place');
  await saveVisit();
}
