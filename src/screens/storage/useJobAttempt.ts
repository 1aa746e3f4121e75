import { attempt } from '../../components/ui';
import { NoRoomError } from '../../domain/storage/freeSpace';
import { useAppNavigation } from '../routes';

/** Like `attempt`, but work that lacks room leads to what can be freed. */
export function useJobAttempt() {
  const navigation = useAppNavigation();

  return async (failureTitle: string, work: () => unknown) => {
    try {
      await work();
      return true;
    } catch (error) {
      if (error instanceof NoRoomError) {
        navigation.navigate('FreeSpace', { neededBytes: error.neededBytes });
        return false;
      }
      return attempt(failureTitle, () => Promise.reject(error));
    }
  };
}
