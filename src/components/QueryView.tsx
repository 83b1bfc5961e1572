import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import type { ReactNode } from 'react';
import type { QueryState } from '../utils/combineQueries';
import { Button } from './Button';
import { DelayedSpinner } from './DelayedSpinner';
import { EmptyState } from './EmptyState';

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the loading and error states of `query`, and `children` for its data. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  if (query.data !== undefined && !query.isError) {
    return children(query.data);
  }
  if (!query.isError) {
    return <DelayedSpinner />;
  }
  return (
    <EmptyState
      icon={faTriangleExclamation}
      title="Couldn’t read your log"
      message="Nothing has been lost. Try again, or restart Platenote."
    >
      <Button label="Try again" onPress={query.refetch} />
    </EmptyState>
  );
}
