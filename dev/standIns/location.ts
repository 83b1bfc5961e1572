import { noop } from 'es-toolkit/function';
import type { Coordinates } from '../../src/domain/types';
import type { LocationService } from '../../src/services/location.service';

/** Permission is granted, except for `denied`. The position can fail or never arrive. */
export type LocationResponse =
  Coordinates | 'denied' | 'failing' | 'unresponsive';

export interface FakeLocation extends LocationService {
  getPermissionRequestCount(): number;
  setResponse(response: LocationResponse): void;
}

/** Leeds city centre. */
export const DEFAULT_POSITION = { latitude: 53.7997, longitude: -1.5402 };

export function createFakeLocation(
  initialResponse: LocationResponse = DEFAULT_POSITION,
): FakeLocation {
  let response = initialResponse;
  let permissionRequestCount = 0;
  return {
    getPermissionRequestCount: () => permissionRequestCount,
    setResponse(nextResponse) {
      response = nextResponse;
    },
    async requestPermission() {
      permissionRequestCount += 1;
      return response !== 'denied';
    },
    async getCurrentPosition() {
      if (response === 'denied' || response === 'failing') {
        throw new Error(`No position is available: response is ${response}`);
      }
      return response === 'unresponsive' ? new Promise(noop) : response;
    },
  };
}
