import type { Core } from '../core';
import type { Exporting } from '../paperwork/exporting';
import { createContacts } from './contacts';
import { createLetterWriting } from './letterWriting';
import { createTimeline } from './timeline';

export function createCaseServices(core: Core, exporting: Exporting) {
  const contacts = createContacts(core);
  return {
    contacts,
    caseTimeline: createTimeline(core, contacts),
    letterWriting: createLetterWriting(core, contacts, exporting),
  };
}
