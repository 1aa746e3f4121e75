import * as z from 'zod/mini';
import { MAX_DB } from '../metering/level';
import { parseLevel } from '../text/typedText';

const needed = (message: string) => z.string().check(z.trim(), z.minLength(1, message));

/** What a profile must hold before it can fill a letter. */
export const letterProfileSchema = z.object({
  fullName: needed('The letter needs your name.'),
  address: needed('The letter needs your address.'),
  unit: z.string(),
  sourceDescription: z.string(),
  recipientName: needed('The letter needs a recipient.'),
  recipientAddress: z.string(),
});

export type ProfileText = z.infer<typeof letterProfileSchema>;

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
