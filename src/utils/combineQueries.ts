import { mapValues } from 'es-toolkit/object';

export interface QueryState<Data> {
  data: Data | undefined;
  isError: boolean;
  refetch: () => unknown;
}

/** Has data once all of `queries` do, so that a screen appears in one piece. */
export function combineQueries<Data extends object>(queries: {
  [Key in keyof Data]: QueryState<Data[Key]>;
}): QueryState<Data> {
  const states = Object.values<QueryState<unknown>>(queries);
  const isLoaded = states.every(state => state.data !== undefined);
  return {
    data: isLoaded
      ? (mapValues(queries, query => query.data) as Data)
      : undefined,
    isError: states.some(state => state.isError),
    refetch: () => states.forEach(state => state.refetch()),
  };
}
