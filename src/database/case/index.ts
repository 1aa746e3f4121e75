import type { CaseMarks, Sql } from '../../types';
import { createFieldRepository } from '../fields';
import { createCommonestQuery } from './commonest';
import { createContactRepository } from './contacts';
import { createDraftRepository } from './drafts';
import { createCaseEventRepository } from './events';
import { createUnsentLetterRepository } from './unsentLetters';

export const createCaseRepositories = (sql: Sql) => ({
  contacts: createContactRepository(sql),
  caseEvents: createCaseEventRepository(sql),
  caseMarks: createFieldRepository<CaseMarks>(sql, 'caseMarks'),
  commonest: createCommonestQuery(sql),
  drafts: createDraftRepository(sql),
  unsentLetters: createUnsentLetterRepository(sql),
});
