import { usePreventRemove } from '@react-navigation/native';
import type { RefObject } from 'react';
import type { Question } from '../../components/ui';
import { useAppNavigation } from '../routes';
import { useConfirm } from './useConfirm';

/**
 * Asks before a changed form is left, and gives the dialog to render. `isFinished` is a ref, since
 * a save leaves the screen before it renders again.
 */
export function useDiscardQuestion(
  isChanged: boolean,
  isFinished: RefObject<boolean>,
  words: Pick<Question, 'title' | 'body'>,
) {
  const navigation = useAppNavigation();
  const [ask, dialog] = useConfirm();

  usePreventRemove(isChanged, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (isFinished.current) {
      leave();
    } else {
      ask({ ...words, confirmLabel: 'Discard', onConfirm: leave });
    }
  });

  return dialog;
}
