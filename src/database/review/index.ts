import type { Sql } from '../../types';
import { createFindingRepository } from './findings';
import { createKnownSoundRepository } from './knownSounds';
import { createReviewRepository } from './reviews';
import { createSoundGroupRepository } from './soundGroups';
import { createSoundNoteRepository } from './soundNotes';

export const createReviewRepositories = (sql: Sql) => ({
  soundNotes: createSoundNoteRepository(sql),
  reviews: createReviewRepository(sql),
  soundGroups: createSoundGroupRepository(sql),
  findings: createFindingRepository(sql),
  knownSounds: createKnownSoundRepository(sql),
});
