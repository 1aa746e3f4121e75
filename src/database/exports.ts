import type { Export, Sql } from '../types';
import { insertRow } from './statements';

export type ListedExport = Omit<Export, 'incidentIds'> & { incidentCount: number };

export const createExportRepository = (sql: Sql) => ({
  insert: (record: Export) => insertRow(sql, 'exports', { ...record }),

  newest: (limit: number) =>
    sql.execute<ListedExport>(
      `SELECT id, kind, fileUri, fileBytes, rangeFrom, rangeTo, createdAt, recipientName,
         json_array_length(incidentIds) AS incidentCount
       FROM exports ORDER BY serial DESC LIMIT ?`,
      [limit],
    ),

  totals: () =>
    sql.execute<{ count: number; bytes: number }>(
      'SELECT count(*) AS count, total(fileBytes) AS bytes FROM exports',
    )[0],

  remove(id: string) {
    sql.execute('DELETE FROM exports WHERE id = ?', [id]);
  },
});
