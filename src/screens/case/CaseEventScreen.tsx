import { useRef, useState } from 'react';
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
  const isFinished = useRef(false);

  function finish() {
    isFinished.current = true;
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const askToRemove = (id: string) =>
    ask({
      title: 'Take it out of your case?',
      body: `Letters and reports will no longer mention it${event?.copy ? ', and the case’s copy is deleted' : ''}.`,
      confirmLabel: 'Delete',
      onConfirm: async () =>
        (await attempt('Could not delete it', () => caseTimeline.remove(id))) && finish(),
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
          isFinished={isFinished}
          onSaved={finish}
        />
      )}
      {dialog}
    </StackPage>
  );
}
