import { noop } from 'es-toolkit/function';
import type { Coordinates } from '../../src/domain/types';
import type {
  Geocoder,
  GeocoderResult,
} from '../../src/services/geocoder.service';
import type { NetworkService } from '../../src/services/network.service';

/** The result for every point, a rejection, or a call that never settles. */
export type GeocoderResponse = GeocoderResult | 'failing' | 'unresponsive';

export interface FakeGeocoder extends Geocoder {
  requests: Coordinates[];
  setResponse(response: GeocoderResponse): void;
}

export const DEFAULT_GEOCODER_RESULT = {
  name: 'Noodle Corner',
  address: '1 High St, Leeds',
  locality: 'Leeds',
};

export function createFakeGeocoder(
  network: NetworkService,
  initialResponse: GeocoderResponse = DEFAULT_GEOCODER_RESULT,
): FakeGeocoder {
  let response = initialResponse;
  const requests: Coordinates[] = [];
  return {
    requests,
    setResponse(nextResponse) {
      response = nextResponse;
    },
    async reverse(latitude, longitude) {
      requests.push({ latitude, longitude });
      const isOffline = await network.checkIsOffline();
      if (isOffline || response === 'failing') {
        throw new Error(`Reverse geocoding failed: isOffline is ${isOffline}`);
      }
      return response === 'unresponsive' ? new Promise(noop) : response;
    },
  };
}
