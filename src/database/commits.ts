import { createStore } from 'zustand/vanilla';
import type { Sql, SqlValue } from '../types';
import { inTransaction } from './statements';

const WRITE = /^(?:INSERT|REPLACE|UPDATE|DELETE)/;

/** Wraps a connection, so that every commit which wrote through it raises `revision`. */
export function announceCommits(connection: Sql) {
  const revision = createStore(() => 0);
  const announce = () => revision.setState(count => count + 1);
  let open: { hasWritten: boolean } | null = null;

  const sql: Sql = {
    execute<Row>(statement: string, params?: SqlValue[]) {
      const rows = connection.execute<Row>(statement, params);
      if (WRITE.test(statement)) {
        if (open) {
          open.hasWritten = true;
        } else {
          announce();
        }
      }
      return rows;
    },
  };

  /** Says whether it committed a write. Inside another transaction, it joins that one. */
  function commit(work: () => void) {
    if (open) {
      work();
      return false;
    }
    const current = (open = { hasWritten: false });
    try {
      inTransaction(connection, work);
    } finally {
      open = null;
    }
    return current.hasWritten;
  }

  return {
    sql,
    revision,
    transaction(work: () => void) {
      if (commit(work)) {
        announce();
      }
    },
    /** A transaction that no screen reads again for: a second's level, or a keystroke. */
    unannounced(work: () => void) {
      commit(work);
    },
  };
}
