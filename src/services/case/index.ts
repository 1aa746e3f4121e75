import type { Core } from '../core';
import type { Exporting } from '../paperwork/exporting';
import type { Jobs } from '../storage/jobs';
import { createContacts } from './contacts';
import { createLetterWriting } from './letterWriting';
import { createTimeline } from './timeline';

export function createCaseServices(core: Core, exporting: Exporting, jobs: Jobs) {
  const contacts = createContacts(core);
  return {
    contacts,
    caseTimeline: createTimeline(core, contacts, jobs),
    letterWriting: createLetterWriting(core, contacts, exporting),
  };
}
