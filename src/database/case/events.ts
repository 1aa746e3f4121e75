import type { CaseEvent, Contact, FiledEvent, SentLetter, Sql } from '../../types';
import { insertRow, updateRow } from '../statements';

type EventRow = Omit<SentLetter, 'kind' | 'contact'> &
  Contact & { kind: CaseEvent['kind']; fileUri: string | null; incidentCount: number };

function eventOf(row: EventRow): FiledEvent {
  const { id, kind, day, note, role, name, address, reference } = row;
  const { stage, delivery, datedOn, replyBy, fileUri, incidentCount } = row;
  const facts = { id, day, note, contact: { role, name, address, reference } };
  const copy = fileUri === null ? undefined : { fileUri, incidentCount };
  return kind === 'letter'
    ? { ...facts, kind, stage, delivery, datedOn, replyBy, copy }
    : { ...facts, kind };
}

const columnsOf = ({ contact, copy, ...facts }: FiledEvent) => ({ ...facts, ...contact, ...copy });

export const createCaseEventRepository = (sql: Sql) => ({
  insert: (event: FiledEvent) => insertRow(sql, 'caseEvents', columnsOf(event)),

  update: (event: FiledEvent) => updateRow(sql, 'caseEvents', event.id, columnsOf(event)),

  /** Oldest first. */
  all: () => sql.execute<EventRow>('SELECT * FROM caseEvents ORDER BY day, serial').map(eventOf),

  remove(id: string) {
    sql.execute('DELETE FROM caseEvents WHERE id = ?', [id]);
  },
});
