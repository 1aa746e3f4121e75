import { useMemo, useState } from 'react';
import { attempt } from '../../components/ui';
import { localeOf } from '../../documents';
import { isSameText, updateOf } from '../../domain/case/drafts';
import { useRuntime } from '../../hooks';
import type { FreshLetter } from '../../services/case/letterWriting';
import type { Draft, DraftKey, LetterText } from '../../types';

export const draftKeyOf = ({ kind: { role, stage }, evidence }: FreshLetter): DraftKey => ({
  role,
  stage,
  language: localeOf(evidence.profile).language,
});

/** A letter's text, saved as it is typed. Until it is edited, it follows the facts by itself. */
export function useDraft(letter: FreshLetter) {
  const [key, fresh] = [draftKeyOf(letter), letter.text];
  const { database, letterWriting } = useRuntime();
  const [draft, setDraft] = useState(() => database.drafts.find(key));
  const update = useMemo(() => draft && updateOf(draft, fresh), [draft, fresh]);
  const text = draft?.edited ?? fresh;

  function keep(next: Draft | null) {
    const own = next && !isSameText(next.edited, next.original) ? next : null;
    setDraft(own);
    attempt('Could not save the draft', () =>
      own ? letterWriting.saveDraft(key, own) : letterWriting.discardDraft(key),
    );
  }

  return {
    text,
    isEdited: draft !== null,
    update,
    edit: (part: keyof LetterText, typed: string) =>
      keep({ original: draft?.original ?? fresh, edited: { ...text, [part]: typed } }),
    bringUpToDate: () => update && keep(update.draft),
    reset: () => keep(null),
  };
}
