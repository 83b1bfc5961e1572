import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { POSITION_TIMEOUT_MS } from '../../constants/map.constants';
import type { LocationService } from '../location.service';

const MAX_POSITION_AGE_MS = 60_000;

/** From Android 12 the user can grant the approximate position alone. */
async function requestAndroidPermission(): Promise<boolean> {
  const results = await PermissionsAndroid.requestMultiple([
    PermissionsAndroid.PERMISSIONS.ACCESS_FINE_LOCATION,
    PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION,
  ]);
  return Object.values(results).includes(PermissionsAndroid.RESULTS.GRANTED);
}

export const locationService: LocationService = {
  async requestPermission() {
    return Platform.OS === 'android'
      ? requestAndroidPermission()
      : (await Geolocation.requestAuthorization('whenInUse')) === 'granted';
  },

  getCurrentPosition() {
    return new Promise((resolve, reject) => {
      Geolocation.getCurrentPosition(
        ({ coords: { latitude, longitude } }) =>
          resolve({ latitude, longitude }),
        ({ code, message }) =>
          reject(
            new Error(
              `getCurrentPosition failed with code ${code}: ${message}`,
            ),
          ),
        {
          // A higher accuracy waits for satellites, which fails indoors.
          accuracy: { android: 'balanced', ios: 'hundredMeters' },
          timeout: POSITION_TIMEOUT_MS,
          maximumAge: MAX_POSITION_AGE_MS,
          // Bypasses Play services and its location settings dialog.
          forceLocationManager: true,
        },
      );
    });
  },
};
