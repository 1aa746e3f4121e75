import { useQuery } from './useQuery';

const PAGE_SIZE = 10;

interface Table<Row> {
  totals(): { count: number };
  newest(limit: number, skipped: number): Row[];
}

/**
 * All of a table's rows, newest first, for a `LongList`. A page is read only when one of its rows
 * is asked for, so a change costs the same however far the list has been scrolled.
 */
export function usePagedQuery<Row>(table: Table<Row>) {
  return useQuery(() => {
    const pages: Row[][] = [];
    return {
      length: table.totals().count,
      at(index: number) {
        const page = Math.floor(index / PAGE_SIZE);
        return (pages[page] ??= table.newest(PAGE_SIZE, page * PAGE_SIZE)).at(index % PAGE_SIZE);
      },
    };
  }, [table]);
}
