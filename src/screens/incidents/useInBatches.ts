import { useRuntime } from '../../hooks';
import { letOthersRun } from '../../services/work/runInSlices';

const BATCH_SIZE = 1500;

/**
 * Changes a year's incidents without freezing the screen. The newest go first, since only the one
 * that is still being logged can be refused.
 */
export function useInBatches() {
  const { database } = useRuntime();

  return async (oldestFirst: string[], change: (ids: string[]) => void) => {
    if (oldestFirst.length <= BATCH_SIZE) {
      return change(oldestFirst);
    }
    const left = [...oldestFirst];
    try {
      while (left.length > 0) {
        database.unannounced(() => change(left.splice(-BATCH_SIZE)));
        await letOthersRun();
      }
    } finally {
      // One announced write, so that the screens read again once, however far it got.
      change([]);
    }
  };
}
