import { Button } from '../../components/ui';
import { useQuery } from '../../hooks';
import { useAppNavigation } from '../routes';

/** A saved session's main button. It is absent when there is nothing to review. */
export function ReviewButton({ sessionId }: { sessionId: string }) {
  const navigation = useAppNavigation();
  const state = useQuery(database => database.reviews.stateOf(sessionId), [sessionId]);
  return (
    state && (
      <Button
        icon="ear-listen"
        label={state === 'waiting' ? 'Review the sounds' : 'Change your answers'}
        kind={state === 'waiting' ? 'primary' : 'outlined'}
        onPress={() => navigation.navigate('Review', { sessionId })}
      />
    )
  );
}
