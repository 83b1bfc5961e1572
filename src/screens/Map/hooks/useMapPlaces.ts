import { listMapPlaces } from '../../../db/repositories/map.repository';
import type { PlaceSummary } from '../../../domain/types';
import { useLogQuery } from '../../../hooks/useLogQuery';

export interface MapPlaces {
  /** The year that `places` were read for, which lags the selection while it loads. */
  year: number | null;
  places: PlaceSummary[];
}

export function useMapPlaces(year: number | null) {
  return useLogQuery<MapPlaces>(
    ['mapPlaces', year],
    async database => ({ year, places: await listMapPlaces(database, year) }),
    { keepsPreviousData: true },
  );
}
