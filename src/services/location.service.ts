import type { Coordinates } from '../domain/types';

export interface LocationService {
  /** Requests the while-using permission. Resolves to true if it is granted. */
  requestPermission(): Promise<boolean>;
  getCurrentPosition(): Promise<Coordinates>;
}
