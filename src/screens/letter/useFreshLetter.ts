import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { attempt } from '../../components/ui';
import { lacksState } from '../../domain/profile/formRules';
import { useProfile, useRuntime, useToday } from '../../hooks';
import type { FreshLetter } from '../../services/case/letterWriting';
import type { LetterKind, Selection } from '../../types';

/**
 * The letter as the facts have it: undefined until it is ready, and null if it cannot be written.
 * The records are read again only on return to the screen, so that a running session
 * neither slows the typing nor moves the text under it.
 */
export function useFreshLetter(kind: LetterKind, selection: Selection | undefined) {
  const { letterWriting, stores } = useRuntime();
  const profile = useProfile();
  const today = useToday();
  const [letter, setLetter] = useState<FreshLetter | null>();
  const [revision, setRevision] = useState(stores.revision.getState);
  useFocusEffect(useCallback(() => setRevision(stores.revision.getState()), [stores]));

  useEffect(() => {
    let isWanted = true;
    setLetter(shown => shown ?? undefined);
    attempt('Could not write the letter', async () => {
      const fresh = lacksState(profile) ? null : await letterWriting.freshLetter(kind, selection);
      if (isWanted) {
        setLetter(fresh);
      }
    });
    return () => {
      isWanted = false;
    };
  }, [letterWriting, kind, selection, profile, revision, today]);

  return [letter, setLetter] as const;
}
