import fc from 'fast-check';
import { getStreetRegion } from '../../src/domain/places';
import {
  findLargestGroup,
  fitRegion,
  WORLD_REGION,
  wrapLongitude,
} from '../../src/domain/regions';

const AUCKLAND = { latitude: -36.85, longitude: 174.76 };
const APIA = { latitude: -13.83, longitude: -171.77 };
const LEEDS = { latitude: 53.8, longitude: -1.55 };
const PARIS = { latitude: 48.86, longitude: 2.35 };

const pinsArbitrary = fc.array(
  fc.record({
    latitude: fc.double({ min: -84, max: 84, noNaN: true }),
    longitude: fc.double({ min: -180, max: 180, noNaN: true }),
  }),
  { minLength: 1 },
);

describe('fitRegion', () => {
  test('returns the world for no pins', () => {
    expect(fitRegion([])).toEqual(WORLD_REGION);
  });

  test.each([LEEDS, { latitude: 0, longitude: 0 }])(
    'returns a street-level region for the single pin %j',
    pin => {
      expect(fitRegion([pin])).toEqual(getStreetRegion(pin));
    },
  );

  test('returns a street-level region for pins with the same coordinates', () => {
    expect(fitRegion([LEEDS, LEEDS])).toEqual(getStreetRegion(LEEDS));
  });

  test('crosses the antimeridian between Auckland and Apia', () => {
    const region = fitRegion([AUCKLAND, APIA]);

    expect(region.longitude).toBeCloseTo(-178.505);
    expect(region.longitudeDelta).toBeGreaterThan(13.47);
    expect(region.longitudeDelta).toBeLessThan(20);
  });

  test('contains every pin', () => {
    fc.assert(
      fc.property(pinsArbitrary, pins => {
        const region = fitRegion(pins);
        for (const { latitude, longitude } of pins) {
          expect(Math.abs(latitude - region.latitude)).toBeLessThanOrEqual(
            region.latitudeDelta / 2,
          );
          expect(
            Math.abs(wrapLongitude(longitude - region.longitude)),
          ).toBeLessThanOrEqual(region.longitudeDelta / 2);
        }
      }),
      { seed: 1 },
    );
  });

  test('stays within the range that the map libraries accept', () => {
    const region = fitRegion([
      { latitude: 90, longitude: -180 },
      { latitude: -90, longitude: -60 },
      { latitude: 0, longitude: 0 },
      { latitude: 0, longitude: 60 },
      { latitude: 0, longitude: 120 },
      { latitude: 0, longitude: -120 },
    ]);

    expect(region.latitudeDelta).toBeLessThan(180);
    expect(region.longitudeDelta).toBeLessThan(360);
  });
});

describe('findLargestGroup', () => {
  test('leaves out a pin that does not fit with the others', () => {
    expect(findLargestGroup([AUCKLAND, LEEDS, PARIS], 90)).toEqual([
      LEEDS,
      PARIS,
    ]);
  });

  test('groups pins across the antimeridian', () => {
    expect(findLargestGroup([AUCKLAND, APIA, PARIS], 90)).toEqual([
      AUCKLAND,
      APIA,
    ]);
  });
});
