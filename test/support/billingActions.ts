import { act, screen, userEvent } from '@testing-library/react-native';
import type { TabParamList } from '../../src/navigation/types';
import type { Log } from '../../src/domain/types';
import { getToday } from '../../src/domain/dates';
import { createLog } from './logBuilders';

export async function openTab(name: keyof TabParamList): Promise<void> {
  await userEvent.press(await screen.findByLabelText(name));
}

export function findPaywall() {
  return screen.findByRole('heading', { name: 'Platenote Pro' });
}

/** Requires fake timers. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Returns one pinned place, "Noodle Corner", with visits dated today. */
export function createLogWithVisits(visitCount: number): Log {
  const visits = Array.from({ length: visitCount }, (_, index) => ({
    date: getToday(),
    companion: `Guest ${index + 1}`,
    dishes: [{ name: `Special ${index + 1}` }],
  }));
  return createLog([
    { name: 'Noodle Corner', latitude: 53.8, longitude: -1.55, visits },
  ]);
}
