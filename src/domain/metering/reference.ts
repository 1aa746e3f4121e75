import * as z from 'zod/mini';
import { parseLevel } from '../text/typedText';
import { MAX_DB } from './level';

export const referenceSchema = z.object({
  reference: z
    .string()
    .check(
      z.refine(
        typed => parseLevel(typed) <= MAX_DB,
        `Type a level from 0 to ${MAX_DB}, such as 62.5.`,
      ),
    ),
});
