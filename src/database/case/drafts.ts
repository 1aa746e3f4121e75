import type { Draft, DraftKey, LetterKey, Sql } from '../../types';

const BY_KEY = 'WHERE role = ? AND stage = ? AND language = ?';

const valuesOf = ({ role, stage, language }: DraftKey) => [role, stage, language];

export const createDraftRepository = (sql: Sql) => ({
  find(key: DraftKey): Draft | null {
    const [row] = sql.execute<Record<keyof Draft, string>>(
      `SELECT original, edited FROM drafts ${BY_KEY}`,
      valuesOf(key),
    );
    return row ? { original: JSON.parse(row.original), edited: JSON.parse(row.edited) } : null;
  },

  save(key: DraftKey, { original, edited }: Draft) {
    sql.execute('REPLACE INTO drafts VALUES (?, ?, ?, ?, ?, false)', [
      ...valuesOf(key),
      JSON.stringify(original),
      JSON.stringify(edited),
    ]);
  },

  /** Those not sent since they were edited, the last edited first. */
  unfinished: () =>
    sql.execute<LetterKey>('SELECT role, stage FROM drafts WHERE NOT wasSent ORDER BY rowid DESC'),

  markSent({ role, stage }: LetterKey) {
    sql.execute('UPDATE drafts SET wasSent = true WHERE role = ? AND stage = ?', [role, stage]);
  },

  remove(key: DraftKey) {
    sql.execute(`DELETE FROM drafts ${BY_KEY}`, valuesOf(key));
  },
});
