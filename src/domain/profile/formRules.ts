import * as z from 'zod/mini';
import type { Profile } from '../../types';
import { tidyText } from '../text/typedText';

const needed = (message: string) =>
  z.string().check(z.overwrite(tidyText), z.minLength(1, message));

/** What a profile must hold before it can fill a letter. */
export const letterProfileSchema = z.object({
  fullName: needed('The letter needs your name.'),
  address: needed('The letter needs your address.'),
  unit: z.string(),
  town: z.string(),
  sourceDescription: z.string(),
  recipientName: needed('The letter needs a recipient.'),
  recipientAddress: z.string(),
  phone: z.string(),
  email: z.string(),
  householdEffect: z.string(),
  phonePlace: z.string(),
});

export type ProfileText = z.infer<typeof letterProfileSchema>;

/** A US letter cites its state's law, so it cannot be written without one. */
export const lacksState = ({ country, usState }: Profile) => country === 'US' && !usState;
