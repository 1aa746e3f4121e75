import { type RefObject, useState } from 'react';
import { Content, Footer } from '../../components/layout';
import { attempt, Button, Row } from '../../components/ui';
import { lettersOf } from '../../documents';
import { placeOf } from '../../domain/profile/countries';
import { MAX_NOTE_LENGTH, tidyText } from '../../domain/text/typedText';
import { useProfile, useRuntime, useToday } from '../../hooks';
import { contactOf } from '../../services/case/contacts';
import type { CaseEvent, ContactRole, Day } from '../../types';
import { ReferenceField } from '../contacts/ReferenceField';
import { roleOptionsOf } from '../contacts/roles';
import { ChipField } from '../forms/ChipField';
import { LimitedTextField } from '../forms/LimitedTextField';
import { useDiscardQuestion } from '../forms/useDiscardQuestion';
import { WheelField } from '../forms/WheelField';
import { DELIVERIES, EVENT_KINDS } from './eventWording';

interface Props {
  event?: CaseEvent;
  /** What a new event starts with. */
  start?: { kind: CaseEvent['kind']; role: ContactRole };
  isFinished: RefObject<boolean>;
  onSaved(): void;
}

function answersOf({ event, start }: Props, today: Day) {
  const letter = event?.kind === 'letter' ? event : undefined;
  return {
    kind: event?.kind ?? start?.kind ?? 'spoke',
    role: event?.contact.role ?? start?.role ?? 'neighbour',
    day: event?.day ?? today,
    note: event?.note ?? '',
    reference: event?.contact.reference ?? '',
    stage: letter?.stage ?? 'first',
    delivery: letter?.delivery ?? null,
  };
}

export function EventForm(props: Props) {
  const { event, isFinished, onSaved } = props;
  const { caseTimeline, database } = useRuntime();
  const profile = useProfile();
  const today = useToday();
  const [first] = useState(answersOf(props, today));
  const [answers, setAnswers] = useState(first);
  const { kind, role, day, note, reference, delivery } = answers;
  const answer = (changes: Partial<typeof first>) => setAnswers({ ...answers, ...changes });

  const stages = lettersOf(placeOf(profile))
    .filter(letter => letter.role === role)
    .map(letter => ({ value: letter.stage, label: letter.label }));
  const stage = stages.find(({ value }) => value === answers.stage)?.value ?? 'first';

  const isTypedIn = note !== first.note || reference !== first.reference;
  const dialog = useDiscardQuestion(isTypedIn, isFinished, {
    title: 'Discard what you typed?',
    body: 'It has not been saved.',
  });

  const save = () =>
    attempt('Could not save the event', () => {
      const who = event?.contact.role === role ? event.contact : contactOf(database, profile, role);
      const contact = { ...who, reference: role === 'neighbour' ? '' : tidyText(reference) };
      const facts = { id: event?.id ?? database.newId(), day, note, contact };
      const { datedOn, replyBy } =
        event?.kind === 'letter' && event.day === day ? event : { datedOn: day, replyBy: null };
      caseTimeline.save(
        kind === 'letter'
          ? { ...facts, kind, stage, delivery: delivery!, datedOn, replyBy }
          : { ...facts, kind },
      );
      onSaved();
    });

  return (
    <>
      <Content>
        <ChipField
          label="What happened?"
          options={EVENT_KINDS}
          value={kind}
          onChange={next => answer({ kind: next })}
        />
        <ChipField
          label="Who?"
          options={roleOptionsOf(profile)}
          value={role}
          onChange={next => answer({ role: next })}
        />
        {kind === 'letter' && (
          <>
            <ChipField
              label="Which letter?"
              options={stages}
              value={stage}
              onChange={next => answer({ stage: next })}
            />
            <ChipField
              label="How was it sent?"
              options={DELIVERIES}
              value={delivery}
              onChange={next => answer({ delivery: next })}
            />
          </>
        )}
        <Row>
          <WheelField
            mode="date"
            label="When?"
            title="Day"
            value={day}
            maximum={today}
            onChange={next => answer({ day: next })}
          />
        </Row>
        <LimitedTextField
          label="What was said?"
          hint="Optional. The report prints it."
          multiline
          maxLength={MAX_NOTE_LENGTH}
          value={note}
          onChangeText={next => answer({ note: next })}
        />
        {role !== 'neighbour' && (
          <ReferenceField value={reference} onChangeText={next => answer({ reference: next })} />
        )}
      </Content>
      <Footer>
        <Button
          label="Save"
          whyDisabled={kind === 'letter' && !delivery && 'Choose how it was sent.'}
          onPress={save}
        />
      </Footer>
      {dialog}
    </>
  );
}
