import { exportFolderOf, fileNameOf } from '../../domain/storage/folders';
import { todayOn } from '../../domain/time/timestamps';
import type { CaseEvent, SentLetter, UnsentLetter } from '../../types';
import type { Core } from '../core';
import type { Jobs } from '../storage/jobs';
import { removeWithFiles, writeAtomically } from '../storage/looseFiles';
import type { Contacts } from './contacts';

/** Keeps what the resident says has happened in the case. */
export function createTimeline(core: Core, contacts: Contacts, jobs: Jobs) {
  const { database } = core;
  const { clock, files } = core.device;
  const { caseEvents, caseMarks } = database;

  return {
    /** Adds or changes an event. The latest reference is kept for the next letter. */
    save(event: CaseEvent) {
      const { role, reference } = event.contact;
      const isNew = !caseEvents.all().some(({ id }) => id === event.id);
      (isNew ? caseEvents.insert : caseEvents.update)(event);
      const theirs = caseEvents.all().filter(({ contact }) => contact.role === role);
      if (reference && (isNew || theirs.at(-1)?.id === event.id)) {
        contacts.save(role, { reference });
      }
    },

    /** The case takes its own copy of the letter, so that deleting the export loses nothing. */
    async markSent(letter: UnsentLetter, sending: Pick<SentLetter, 'day' | 'delivery'>) {
      const { id: exportId, fileUri: exportUri, incidentCount, ...facts } = letter;
      const id = database.newId();
      const fileUri = `${exportFolderOf(id)}/${fileNameOf(exportUri)}`;

      async function copy() {
        if (!(await files.size(exportUri))) {
          return undefined;
        }
        await files.makeFolder(exportFolderOf(id));
        await files.copy(exportUri, fileUri);
        return { fileUri, incidentCount };
      }

      await writeAtomically(core, exportFolderOf(id), copy, made => {
        caseEvents.insert({ ...facts, ...sending, id, kind: 'letter', note: '', copy: made });
        database.unsentLetters.remove(exportId);
        database.drafts.markSent({ role: facts.contact.role, stage: facts.stage });
        caseMarks.save({ resolvedOn: null });
      });
    },

    remove: (id: string) =>
      jobs.runDeletion(() =>
        removeWithFiles(core, [exportFolderOf(id)], () => caseEvents.remove(id)),
      ),

    resolve: () => caseMarks.save({ resolvedOn: todayOn(clock) }),
    reopen: () => caseMarks.save({ resolvedOn: null }),
    dismissOverdue: (dismissedLetterId: string) => caseMarks.save({ dismissedLetterId }),
    forgetUnsent: database.unsentLetters.remove,
  };
}
