import { type DependencyList, useMemo } from 'react';
import type { Database } from '../database';
import { useRuntime } from './useRuntime';
import { useStore } from './useStore';

/** Reads from the database, and again whenever the records change. */
export function useQuery<Result>(
  read: (database: Database) => Result,
  dependencies: DependencyList,
) {
  const { database } = useRuntime();
  const revision = useStore('revision', count => count);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- The rule checks each caller instead.
  return useMemo(() => read(database), [database, revision, ...dependencies]);
}
