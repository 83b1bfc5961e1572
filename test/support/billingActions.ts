import { screen } from '@testing-library/react-native';
import { getToday } from '../../src/domain/dates';
import type { Log } from '../../src/domain/types';
import { createLog } from './logBuilders';

export function findPaywall() {
  return screen.findByRole('heading', { name: 'Platenote Pro' });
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
