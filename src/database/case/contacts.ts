import type { Contact, ContactRole, Sql } from '../../types';

export const createContactRepository = (sql: Sql) => ({
  /** One that was never saved is blank. */
  find: (role: ContactRole): Contact =>
    sql.execute<Contact>('SELECT * FROM contacts WHERE role = ?', [role])[0] ?? {
      role,
      name: '',
      address: '',
      reference: '',
    },

  save({ role, name, address, reference }: Contact) {
    sql.execute('REPLACE INTO contacts VALUES (?, ?, ?, ?)', [role, name, address, reference]);
  },
});
