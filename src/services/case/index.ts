import type { Core } from '../core';
import type { createExporting } from '../paperwork/exporting';
import { createContacts } from './contacts';
import { createTimeline } from './timeline';

export const createCaseServices = (core: Core, _exporting: ReturnType<typeof createExporting>) => ({
  contacts: createContacts(core),
  caseTimeline: createTimeline(core),
});
