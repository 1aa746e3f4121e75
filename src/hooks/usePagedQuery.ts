import { type DependencyList, useState } from 'react';
import type { Database } from '../database';
import { useQuery } from './useQuery';

const PAGE_SIZE = 50;

export function usePagedQuery<Row>(
  read: (database: Database, limit: number) => Row[],
  dependencies: DependencyList,
) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- The rule checks each caller instead.
  const rows = useQuery(database => read(database, limit), [limit, ...dependencies]);
  const loadMore = () => rows.length === limit && setLimit(limit + PAGE_SIZE);
  return [rows, loadMore] as const;
}
