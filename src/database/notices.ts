import type { Notice, NoticeKind, Sql } from '../types';

/** The latest unread notice of each kind. */
export const createNoticeRepository = (sql: Sql) => ({
  save({ kind, sessionId, at }: Notice) {
    sql.execute('REPLACE INTO notices VALUES (?, ?, ?)', [kind, sessionId, at]);
  },

  newestFirst: () =>
    sql.execute<Notice>('SELECT kind, sessionId, at FROM notices ORDER BY rowid DESC'),

  remove(kind: NoticeKind) {
    sql.execute('DELETE FROM notices WHERE kind = ?', [kind]);
  },
});
