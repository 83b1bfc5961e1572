import { useMutation } from '@tanstack/react-query';
import { createContext, useEffect, type PropsWithChildren } from 'react';
import { DelayedSpinner } from '../components/DelayedSpinner';
import type { Database } from '../db/database';
import { NewerSchemaError } from '../db/migrate';
import { openDatabase } from '../db/openDatabase';
import { DatabaseErrorScreen } from '../screens/DatabaseErrorScreen';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const DatabaseContext = createContext<Database | null>(null);

/** Renders `children` once the database is open and migrated. */
export function DatabaseProvider({ children }: PropsWithChildren) {
  const service = useServices().database;
  // A mutation, because a query would reopen the connection when the cache is reset.
  const {
    mutate: open,
    data: database,
    error,
  } = useMutation({
    mutationFn: () => openDatabase(service),
  });

  useEffect(() => open(), [open]);

  if (error) {
    return (
      <DatabaseErrorScreen
        isFromNewerVersion={error instanceof NewerSchemaError}
        onRetry={() => open()}
      />
    );
  }
  if (!database) {
    return <DelayedSpinner />;
  }
  return <DatabaseContext value={database}>{children}</DatabaseContext>;
}

export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext, 'DatabaseContext');
}
