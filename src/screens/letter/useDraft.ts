import { useMemo, useState } from 'react';
import { attempt } from '../../components/ui';
import { isSameText, updateOf } from '../../domain/case/drafts';
import { useRuntime } from '../../hooks';
import type { Draft, DraftKey, LetterText } from '../../types';

/** A letter's text, saved as it is typed. Until it is edited, it follows the facts by itself. */
export function useDraft(key: DraftKey, fresh: LetterText) {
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
