import type { Notice, NoticeKind, Sql } from '../types';

/** The latest unread notice of each kind. */
export const createNoticeRepository = (sql: Sql) => ({
  save({ kind, sessionId, at, resumedAt }: Notice) {
    sql.execute('REPLACE INTO notices VALUES (?, ?, ?, ?)', [kind, sessionId, at, resumedAt]);
  },

  newestFirst: () => sql.execute<Notice>('SELECT * FROM notices ORDER BY rowid DESC'),

  remove(kind: NoticeKind) {
    sql.execute('DELETE FROM notices WHERE kind = ?', [kind]);
  },
});
