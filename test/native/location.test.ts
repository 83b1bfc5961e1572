import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { locationService } from '../../src/services/native/location';

jest.mock('react-native-geolocation-service', () => ({
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const { requestAuthorization, getCurrentPosition } = jest.mocked(Geolocation);
const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } =
  PermissionsAndroid.PERMISSIONS;

type AndroidResults = Awaited<
  ReturnType<typeof PermissionsAndroid.requestMultiple>
>;

afterEach(() => jest.restoreAllMocks());

test.each([
  ['granted', true],
  ['denied', false],
  ['disabled', false],
  ['restricted', false],
] as const)(
  'on iOS, maps the while-using result %s to %s',
  async (result, isGranted) => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    requestAuthorization.mockResolvedValue(result);

    expect(await locationService.requestPermission()).toBe(isGranted);
    expect(requestAuthorization).toHaveBeenLastCalledWith('whenInUse');
  },
);

test.each([
  ['granted', 'granted', true],
  ['denied', 'granted', true],
  ['denied', 'denied', false],
  ['never_ask_again', 'never_ask_again', false],
])(
  'on Android, maps fine %s and coarse %s to %s',
  async (fine, coarse, isGranted) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const requestMultiple = jest
      .spyOn(PermissionsAndroid, 'requestMultiple')
      .mockResolvedValue({
        [ACCESS_FINE_LOCATION]: fine,
        [ACCESS_COARSE_LOCATION]: coarse,
      } as AndroidResults);

    expect(await locationService.requestPermission()).toBe(isGranted);
    expect(requestMultiple).toHaveBeenCalledWith([
      ACCESS_FINE_LOCATION,
      ACCESS_COARSE_LOCATION,
    ]);
  },
);

test('returns the coordinates of a position and nothing else', async () => {
  getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({
      timestamp: 0,
      coords: {
        latitude: 53.8,
        longitude: -1.55,
        accuracy: 5,
        altitude: 60,
        heading: 0,
        speed: 0,
      },
    }),
  );

  expect(await locationService.getCurrentPosition()).toEqual({
    latitude: 53.8,
    longitude: -1.55,
  });
});

test('rejects with the code of a position error', async () => {
  getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError?.({ code: 3, message: 'Location request timed out.' }),
  );

  await expect(locationService.getCurrentPosition()).rejects.toThrow('code 3');
});

test('requests a position with a timeout and without Play services', () => {
  getCurrentPosition.mockReset();

  locationService.getCurrentPosition();

  expect(getCurrentPosition.mock.lastCall?.[2]).toMatchObject({
    timeout: 10_000,
    maximumAge: 60_000,
    forceLocationManager: true,
  });
});
