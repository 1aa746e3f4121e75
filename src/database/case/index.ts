import type { Sql } from '../../types';
import { createContactRepository } from './contacts';
import { createCaseEventRepository } from './events';
import { createUnsentLetterRepository } from './unsentLetters';

export const createCaseRepositories = (sql: Sql) => ({
  contacts: createContactRepository(sql),
  caseEvents: createCaseEventRepository(sql),
  unsentLetters: createUnsentLetterRepository(sql),
});
