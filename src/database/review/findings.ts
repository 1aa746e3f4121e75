import type { Sql } from '../../types';
import type { Finding } from '../../types';
import { IN_LIST, type Stored } from '../statements';

export const createFindingRepository = (sql: Sql) => ({
  of: (sessionId: string): Finding[] =>
    sql
      .execute<Stored<Finding>>('SELECT incidentId, parts FROM findings WHERE sessionId = ?', [
        sessionId,
      ])
      .map(({ incidentId, parts }) => ({ incidentId, parts: JSON.parse(parts) })),

  save(sessionId: string, { incidentId, parts }: Finding) {
    sql.execute('REPLACE INTO findings VALUES (?, ?, ?)', [
      sessionId,
      incidentId,
      JSON.stringify(parts),
    ]);
  },

  remove(sessionId: string, incidentIds: string[]) {
    sql.execute(`DELETE FROM findings WHERE sessionId = ? AND incidentId ${IN_LIST}`, [
      sessionId,
      JSON.stringify(incidentIds),
    ]);
  },
});
