import {
  findDuplicate,
  formatFullAddress,
  formatPlaceArea,
  getCoordinates,
} from '../../src/domain/places';
import { createPlace } from '../support/logBuilders';

function createPinnedPlace(latitude: number) {
  return createPlace({ latitude, longitude: -0.1 });
}

describe('findDuplicate', () => {
  test('matches a namesake about 45 m away', () => {
    const namesake = createPinnedPlace(51.5004);

    expect(findDuplicate(createPinnedPlace(51.5), [namesake])).toBe(namesake);
  });

  test('does not match a namesake about 56 m away', () => {
    expect(
      findDuplicate(createPinnedPlace(51.5), [createPinnedPlace(51.5005)]),
    ).toBeNull();
  });

  test('prefers the nearest namesake to a more recent one', () => {
    const nearest = createPinnedPlace(51.5001);
    const namesakes = [createPlace(), createPinnedPlace(51.5003), nearest];

    expect(findDuplicate(createPinnedPlace(51.5), namesakes)).toBe(nearest);
  });

  test('matches a namesake without a pin by name alone', () => {
    const unpinned = createPlace();

    expect(
      findDuplicate(createPinnedPlace(51.5), [createPinnedPlace(40), unpinned]),
    ).toBe(unpinned);
  });

  test('offers the last visited namesake for a place without a pin', () => {
    const lastVisited = createPinnedPlace(40);

    expect(findDuplicate(createPlace(), [lastVisited, createPlace()])).toBe(
      lastVisited,
    );
  });
});

test('latitude 0 and longitude 0 are coordinates', () => {
  expect(getCoordinates({ latitude: 0, longitude: 0 })).toEqual({
    latitude: 0,
    longitude: 0,
  });
});

test.each([
  ['Leeds', '1 High St', 'Leeds'],
  [null, '1 High St\nHeadingley', '1 High St, Headingley'],
  [null, null, null],
])(
  'the area for locality %j and address %j is %j',
  (locality, address, expected) => {
    expect(formatPlaceArea({ locality, address })).toBe(expected);
  },
);

test.each([
  ['1 High St', 'Leeds', '1 High St, Leeds'],
  ['1 High St, LEEDS LS1', 'Leeds', '1 High St, LEEDS LS1'],
  [null, 'Leeds', 'Leeds'],
])('the full address for %j in %j is %j', (address, locality, expected) => {
  expect(formatFullAddress({ address, locality })).toBe(expected);
});
