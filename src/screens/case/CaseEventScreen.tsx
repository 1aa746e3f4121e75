import { useEffect, useState } from 'react';
import { attempt, IconButton } from '../../components/ui';
import { useRuntime } from '../../hooks';
import { useConfirm } from '../forms/useConfirm';
import { StackPage } from '../pages/StackPage';
import type { ScreenProps } from '../routes';
import { EventForm } from './EventForm';
import { SentLetterFacts } from './SentLetterFacts';

export function CaseEventScreen({ route: { params }, navigation }: ScreenProps<'CaseEvent'>) {
  const { caseTimeline, database } = useRuntime();
  const [event] = useState(() =>
    params && 'id' in params
      ? database.caseEvents.all().find(({ id }) => id === params.id)
      : undefined,
  );
  const [ask, dialog] = useConfirm();
  const [isDone, setIsDone] = useState(false);

  // Only now has the form stopped asking about unsaved text.
  useEffect(() => {
    if (isDone) {
      navigation.goBack();
    }
  }, [isDone, navigation]);

  const askToRemove = (id: string) =>
    ask({
      title: 'Take it out of your case?',
      body: `Letters and reports will no longer mention it${event?.copy ? ', and the case’s copy is deleted' : ''}.`,
      confirmLabel: 'Delete',
      onConfirm: async () =>
        setIsDone(await attempt('Could not delete it', () => caseTimeline.remove(id))),
    });

  return (
    <StackPage
      title={event?.copy ? 'Sent letter' : event ? 'Event' : 'Add an event'}
      action={
        event && (
          <IconButton
            label="Delete from the case"
            icon="trash"
            color="over"
            onPress={() => askToRemove(event.id)}
          />
        )
      }
    >
      {event?.kind === 'letter' && event.copy ? (
        <SentLetterFacts letter={event} copy={event.copy} />
      ) : (
        <EventForm
          event={event}
          start={params && 'kind' in params ? params : undefined}
          isDone={isDone}
          onSaved={() => setIsDone(true)}
        />
      )}
      {dialog}
    </StackPage>
  );
}
