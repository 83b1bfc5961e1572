import { PlatformGeocoder } from '../../modules/platform-geocoder';
import { geocoder } from '../../src/services/native/geocoder';

jest.mock('../../modules/platform-geocoder', () => ({
  PlatformGeocoder: { reverseGeocode: jest.fn() },
}));

const reverseGeocode = jest.mocked(PlatformGeocoder.reverseGeocode);

test('passes the latitude before the longitude', async () => {
  await geocoder.reverse(53.8, -1.55);

  expect(reverseGeocode).toHaveBeenLastCalledWith(53.8, -1.55);
});

test('returns the address of a placemark whose name is its house number', async () => {
  reverseGeocode.mockResolvedValue({
    name: '1',
    houseNumber: '1',
    address: '1 High St, Leeds',
    locality: 'Leeds',
  });

  expect(await geocoder.reverse(53.8, -1.55)).toEqual({
    address: '1 High St, Leeds',
    locality: 'Leeds',
  });
});

test('returns no fields if the platform finds nothing', async () => {
  reverseGeocode.mockResolvedValue(null);

  expect(await geocoder.reverse(0, 0)).toEqual({});
});
