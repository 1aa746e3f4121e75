import { useRef } from 'react';
import { attempt, showToast } from '../../components/ui';
import { useRuntime } from '../../hooks';
import type { Export } from '../../types';

/** Saves a document to Exports, then offers it to the share sheet. A second tap does nothing. */
export function useMakeAndShare() {
  const { exporting } = useRuntime();
  const isBusy = useRef(false);

  return async (make: () => Promise<Export | null>) => {
    if (isBusy.current) {
      return;
    }
    isBusy.current = true;
    await attempt('Could not make the file', async () => {
      const made = await make();
      if (made) {
        showToast('done', 'Saved to Exports');
        await attempt('Saved to Exports, but not shared', () => exporting.share(made));
      }
    });
    isBusy.current = false;
  };
}
