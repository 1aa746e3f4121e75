import type { Contact, Sql, UnsentLetter } from '../../types';
import { insertRow } from '../statements';

export const createUnsentLetterRepository = (sql: Sql) => ({
  /** It takes the place of an earlier export of the same letter. */
  insert: ({ contact, ...letter }: UnsentLetter) =>
    insertRow(sql, 'unsentLetters', { ...letter, ...contact }),

  /** Newest first. */
  all: (): UnsentLetter[] =>
    sql
      .execute<Omit<UnsentLetter, 'contact'> & Contact>(
        'SELECT * FROM unsentLetters ORDER BY rowid DESC',
      )
      .map(({ role, name, address, reference, ...letter }) => ({
        ...letter,
        contact: { role, name, address, reference },
      })),

  remove(id: string) {
    sql.execute('DELETE FROM unsentLetters WHERE id = ?', [id]);
  },
});
