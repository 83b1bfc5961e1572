import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { useDatabase } from '../contexts/DatabaseContext';
import type { Database } from '../db/database';

/** Reads once per mount and bypasses the cache, so that a form never starts from stale values. */
export function useInitialRead<Data>(
  read: (database: Database) => Promise<Data>,
) {
  const database = useDatabase();
  const mountId = useId();
  return useQuery({
    queryKey: ['initialRead', mountId],
    queryFn: () => read(database),
    gcTime: 0,
  });
}
