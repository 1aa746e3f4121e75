import type { Export, Sql } from '../types';
import { insertRow } from './statements';

export type ListedExport = Omit<Export, 'incidentIds'> & { incidentCount: number };

const COLUMNS = 'id, kind, fileUri, fileBytes, rangeFrom, rangeTo, createdAt, recipientName';

export const createExportRepository = (sql: Sql) => ({
  insert: (record: Export) => insertRow(sql, 'exports', { ...record }),

  newest: (limit: number, skipped = 0) =>
    sql.execute<ListedExport>(
      `SELECT ${COLUMNS}, json_array_length(incidentIds) AS incidentCount
       FROM exports ORDER BY serial DESC LIMIT ? OFFSET ?`,
      [limit, skipped],
    ),

  find(id: string): Export | undefined {
    const [row] = sql.execute<Omit<Export, 'incidentIds'> & { incidentIds: string }>(
      `SELECT ${COLUMNS}, incidentIds FROM exports WHERE id = ?`,
      [id],
    );
    return row && { ...row, incidentIds: JSON.parse(row.incidentIds) };
  },

  totals: () =>
    sql.execute<{ count: number; bytes: number }>(
      'SELECT count(*) AS count, total(fileBytes) AS bytes FROM exports',
    )[0],

  remove(id: string) {
    sql.execute('DELETE FROM exports WHERE id = ?', [id]);
  },
});
