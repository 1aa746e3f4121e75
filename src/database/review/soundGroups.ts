import type { Sql } from '../../types';
import type { GroupWithSounds, SoundGroup } from '../../types';
import { IN_LIST, insertRow, updateRow } from '../statements';

type StoredGroup = Omit<SoundGroup, 'summary'> & { summary: string; soundKeys: string };

export function createSoundGroupRepository(sql: Sql) {
  const select = (columns: string, sessionId: string) =>
    sql.execute<StoredGroup>(
      `SELECT ${columns} FROM soundGroups WHERE sessionId = ? ORDER BY position`,
      [sessionId],
    );

  return {
    /** Empty until the session's sounds have been grouped. */
    of: (sessionId: string): SoundGroup[] =>
      select('id, answer, suggestion, summary', sessionId).map(row => ({
        ...row,
        summary: JSON.parse(row.summary),
      })),

    withSounds: (sessionId: string): GroupWithSounds[] =>
      select('id, answer, suggestion, summary, soundKeys', sessionId).map(row => ({
        ...row,
        summary: JSON.parse(row.summary),
        soundKeys: JSON.parse(row.soundKeys),
      })),

    /** Makes these the session's groups. A group's sounds never change, so they are written once. */
    save(sessionId: string, groups: GroupWithSounds[]) {
      sql.execute(`DELETE FROM soundGroups WHERE sessionId = ? AND id NOT ${IN_LIST}`, [
        sessionId,
        JSON.stringify(groups.map(({ id }) => id)),
      ]);
      const stored = new Set(select('id', sessionId).map(({ id }) => id));
      groups.forEach((group, position) => {
        const { id, answer, suggestion } = group;
        if (stored.has(id)) {
          updateRow(sql, 'soundGroups', id, { position, answer, suggestion });
        } else {
          const summary = JSON.stringify(group.summary);
          insertRow(sql, 'soundGroups', { ...group, sessionId, position, summary });
        }
      });
    },
  };
}
