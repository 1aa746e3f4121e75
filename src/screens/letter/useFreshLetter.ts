import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { lacksState } from '../../domain/profile/formRules';
import { useProfile, useRuntime, useToday } from '../../hooks';
import type { LetterKind, Selection } from '../../types';

/**
 * The letter as the facts have it. The records are read again on return to the screen and on
 * request, so that a running session neither slows the typing nor moves the text under it.
 */
export function useFreshLetter(kind: LetterKind, selection: Selection | undefined) {
  const { letterWriting, stores } = useRuntime();
  const profile = useProfile();
  const today = useToday();
  const [revision, setRevision] = useState(stores.revision.getState);
  const readAgain = useCallback(() => setRevision(stores.revision.getState()), [stores]);
  useFocusEffect(readAgain);

  const letter = useMemo(
    () => (lacksState(profile) ? null : letterWriting.freshLetter(kind, selection)),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- The service reads the last two itself.
    [letterWriting, kind, selection, profile, revision, today],
  );
  return [letter, readAgain] as const;
}
