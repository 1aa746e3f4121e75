import { attempt, showToast } from '../../components/ui';
import { countOf } from '../../domain/text/format';
import { useRuntime } from '../../hooks';
import { useConfirm } from '../forms/useConfirm';

export function useDeleteIncidents(ids: string[], onDeleted: () => void) {
  const { incidents } = useRuntime();
  const [ask, dialog] = useConfirm();
  const counted = countOf(ids.length, 'incident');

  const askToDelete = () =>
    ask({
      title: `Delete ${ids.length === 1 ? 'this incident' : counted}?`,
      body: 'This cannot be undone. The session and its audio are kept.',
      confirmLabel: 'Delete',
      onConfirm: () =>
        attempt('Could not delete', () => {
          incidents.remove(ids);
          onDeleted();
          showToast('done', `${counted} deleted`);
        }),
    });

  return [askToDelete, dialog] as const;
}
