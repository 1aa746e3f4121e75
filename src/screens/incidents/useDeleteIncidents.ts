import { attempt, showToast } from '../../components/ui';
import { countOf } from '../../domain/text/format';
import { useRuntime } from '../../hooks';
import { useConfirm } from '../forms/useConfirm';
import { useInBatches } from './useInBatches';

export function useDeleteIncidents(ids: string[], onDeleted: () => void) {
  const { incidents } = useRuntime();
  const inBatches = useInBatches();
  const [ask, dialog] = useConfirm();
  const counted = countOf(ids.length, 'incident');

  const askToDelete = () =>
    ask({
      title: `Delete ${ids.length === 1 ? 'this incident' : counted}?`,
      body: 'This cannot be undone. Sessions and their audio are kept.',
      confirmLabel: 'Delete',
      onConfirm: () =>
        attempt('Could not delete', async () => {
          await inBatches(ids, incidents.remove);
          onDeleted();
          showToast('done', `${counted} deleted`);
        }),
    });

  return [askToDelete, dialog] as const;
}
