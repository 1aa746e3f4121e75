import { attempt, showToast } from '../../components/ui';
import { countOf } from '../../domain/text/format';
import { useRuntime } from '../../hooks';
import { useInBatches } from './useInBatches';

/** The action that sets these incidents aside, or brings them back if they are. */
export function useSetAside(ids: string[], areSetAside: boolean, onDone?: () => void) {
  const { incidents } = useRuntime();
  const inBatches = useInBatches();
  const [label, outcome, move] = areSetAside
    ? (['Bring back', 'brought back', incidents.bringBack] as const)
    : (['Set aside', 'set aside', incidents.setAside] as const);

  const onPress = () =>
    attempt(`Could not ${label.toLowerCase()}`, async () => {
      await inBatches(ids, move);
      onDone?.();
      showToast('done', `${countOf(ids.length, 'incident')} ${outcome}`);
    });

  return { label, onPress };
}
