import * as z from 'zod/mini';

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
