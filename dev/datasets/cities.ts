import type { Coordinates } from '../../src/domain/types';

export interface City extends Coordinates {
  name: string;
}

export const CITIES: City[] = [
  { name: 'Leeds', latitude: 53.8, longitude: -1.549 },
  { name: 'London', latitude: 51.507, longitude: -0.128 },
  { name: 'Manchester', latitude: 53.481, longitude: -2.243 },
  { name: 'York', latitude: 53.96, longitude: -1.082 },
  { name: 'Edinburgh', latitude: 55.943, longitude: -3.19 },
  { name: 'Paris', latitude: 48.857, longitude: 2.352 },
  { name: 'Bologna', latitude: 44.494, longitude: 11.343 },
  { name: 'Lisbon', latitude: 38.737, longitude: -9.15 },
  { name: 'Madrid', latitude: 40.417, longitude: -3.704 },
  { name: 'Berlin', latitude: 52.52, longitude: 13.405 },
  { name: 'Kraków', latitude: 50.062, longitude: 19.937 },
  { name: 'Athens', latitude: 37.984, longitude: 23.728 },
  { name: 'New York', latitude: 40.73, longitude: -73.93 },
  { name: 'Mexico City', latitude: 19.433, longitude: -99.133 },
  { name: 'São Paulo', latitude: -23.551, longitude: -46.633 },
  { name: 'Nairobi', latitude: -1.286, longitude: 36.817 },
  { name: 'Delhi', latitude: 28.614, longitude: 77.209 },
  { name: 'Hanoi', latitude: 21.028, longitude: 105.834 },
  { name: 'Seoul', latitude: 37.567, longitude: 126.978 },
  { name: 'Tokyo', latitude: 35.69, longitude: 139.7 },
  { name: 'Melbourne', latitude: -37.8, longitude: 144.98 },
];
