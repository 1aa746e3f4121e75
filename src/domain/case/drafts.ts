import type { Draft, LetterText } from '../../types';
import { mergeFacts, type Passage } from './mergeFacts';

export interface DraftUpdate {
  draft: Draft;
  updated: Passage[];
  kept: Passage[];
}

export const isSameText = (a: LetterText, b: LetterText) =>
  (Object.keys(a) as (keyof LetterText)[]).every(part => a[part] === b[part]);

/** Null when nothing that the draft says is out of date. */
export function updateOf({ original, edited }: Draft, fresh: LetterText): DraftUpdate | null {
  const update: DraftUpdate = {
    draft: { original: fresh, edited: { ...edited } },
    updated: [],
    kept: [],
  };
  for (const part of Object.keys(fresh) as (keyof LetterText)[]) {
    if (original[part] !== fresh[part]) {
      const { text, updated, kept } = mergeFacts(edited[part], original[part], fresh[part]);
      update.draft.edited[part] = text;
      update.updated.push(...updated);
      update.kept.push(...kept);
    }
  }
  return update.updated.length + update.kept.length > 0 ? update : null;
}

/** The page prints "P.S." and the name itself, so neither is doubled where it was typed too. */
export const hasOwnLabel = (postscript: string) => /^\s*p\.?[ -]?s\b/i.test(postscript);

export const endsInName = (signOff: string, name: string) =>
  !!name && signOff.trimEnd().endsWith(name);
