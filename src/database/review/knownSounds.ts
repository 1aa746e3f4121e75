import type { Sql } from '../../types';
import type { Answer, KnownSound, Print } from '../../types';
import { insertRow, type Stored } from '../statements';

/** Counted for each answer, so that months of snoring never push out a rare noise. */
const KEPT_PER_ANSWER = 300;

export const createKnownSoundRepository = (sql: Sql) => ({
  /** Newest first. */
  fromOtherSessions: (sessionId: string): KnownSound[] =>
    sql
      .execute<Stored<KnownSound>>(
        `SELECT answer, print FROM knownSounds
         WHERE groupId NOT IN (SELECT id FROM soundGroups WHERE sessionId = ?) ORDER BY serial DESC`,
        [sessionId],
      )
      .map(({ answer, print }) => ({ answer, print: JSON.parse(print) })),

  remember(groupId: string, answer: Answer, prints: Print[]) {
    prints.forEach(print => insertRow(sql, 'knownSounds', { groupId, answer, print }));
    sql.execute(
      `DELETE FROM knownSounds WHERE serial IN
         (SELECT serial FROM knownSounds WHERE answer = ? ORDER BY serial DESC
          LIMIT -1 OFFSET ${KEPT_PER_ANSWER})`,
      [answer],
    );
  },

  forget(groupId: string) {
    sql.execute('DELETE FROM knownSounds WHERE groupId = ?', [groupId]);
  },
});
