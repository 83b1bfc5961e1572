import { useQuery } from '@tanstack/react-query';
import { useDatabase } from '../../../contexts/DatabaseContext';
import { getLastMapRegion } from '../../../db/repositories/map.repository';

/** Is not cached, because the picker reads it once and would open on a stale value. */
export function useLastMapRegion() {
  const database = useDatabase();
  return useQuery({
    queryKey: ['lastMapRegion'],
    queryFn: () => getLastMapRegion(database),
    gcTime: 0,
  });
}
