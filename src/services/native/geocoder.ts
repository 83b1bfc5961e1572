import { PlatformGeocoder } from '../../../modules/platform-geocoder';
import { toGeocoderResult } from '../../domain/geocoding';
import type { Geocoder } from '../geocoder.service';

export const geocoder: Geocoder = {
  async reverse(latitude, longitude) {
    const placemark = await PlatformGeocoder.reverseGeocode(
      latitude,
      longitude,
    );
    return placemark ? toGeocoderResult(placemark) : {};
  },
};
