import { getLastMapRegion } from '../../../db/repositories/map.repository';
import { useInitialRead } from '../../../hooks/useInitialRead';

export function useLastMapRegion() {
  return useInitialRead(getLastMapRegion);
}
