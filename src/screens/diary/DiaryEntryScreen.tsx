import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import { NOISE_TYPE_OPTIONS } from '../../components/incidents';
import { Content, Footer } from '../../components/layout';
import {
  attempt,
  Button,
  Caption,
  Card,
  ChipChoice,
  IconButton,
  showToast,
} from '../../components/ui';
import { changedAccount } from '../../domain/diary/account';
import { justNow, type WrittenEntry, writtenEntrySchema } from '../../domain/diary/writtenEntry';
import { formatDayAndClock } from '../../domain/text/format';
import { useQuery, useRuntime } from '../../hooks';
import type { Clock, Incident } from '../../types';
import { useConfirm } from '../forms/useConfirm';
import { useDiscardQuestion } from '../forms/useDiscardQuestion';
import { SetAsideNotice } from '../incidents/SetAside';
import { StackPage } from '../pages/StackPage';
import type { ScreenProps } from '../routes';
import { AccountFields } from './AccountFields';
import { NoteField } from './NoteField';
import { WhenCard } from './WhenCard';

function entryOf(saved: Incident | undefined, clock: Clock): WrittenEntry {
  const { startedAt, endedAt, clockChangedAt } = saved ?? justNow(clock, 0);
  const { noiseType = null, effects = [], room = null, witness = '', note = '' } = saved ?? {};
  return {
    period: { startedAt, endedAt, clockChangedAt },
    noiseType,
    account: { effects, room, witness },
    note,
  };
}

function describeWriting({ createdAt, updatedAt }: Incident) {
  const [written, changed] = [createdAt, updatedAt].map(at => formatDayAndClock(at));
  return `Written ${written}${changed === written ? '' : `, and changed ${changed}`}.`;
}

/** Writes down noise that has no recording, or changes such an entry. */
export function DiaryEntryScreen({ route, navigation }: ScreenProps<'DiaryEntry'>) {
  const id = route.params?.id;
  const { device, incidents } = useRuntime();
  const [ask, dialog] = useConfirm();
  const saved = useQuery(database => (id ? database.incidents.find(id) : undefined), [id]);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: entryOf(saved, device.clock),
    resolver: zodResolver(writtenEntrySchema(device.clock)),
  });
  const { field: noiseType } = useController({ control, name: 'noiseType' });
  const { field: period } = useController({ control, name: 'period' });
  const { field: account } = useController({ control, name: 'account' });
  const { field: note } = useController({ control, name: 'note' });
  const { errors, isDirty } = formState;
  const isFinished = useRef(false);

  const discardDialog = useDiscardQuestion(isDirty, isFinished, {
    title: id ? 'Discard your changes?' : 'Discard this entry?',
    body: 'What you entered has not been saved.',
  });

  function finish(message: string) {
    isFinished.current = true;
    navigation.goBack();
    showToast('done', message);
  }

  const save = handleSubmit(entry =>
    attempt('Could not save the entry', () => {
      if (isDirty && !isFinished.current) {
        incidents.saveEntry(entry, id);
      }
      finish(id ? 'Entry saved' : 'Added to your diary');
    }),
  );

  const askToDelete = (entryId: string) =>
    ask({
      title: 'Delete this entry?',
      body: 'This cannot be undone.',
      confirmLabel: 'Delete',
      onConfirm: () =>
        attempt('Could not delete', () => {
          incidents.remove([entryId]);
          finish('Entry deleted');
        }),
    });

  return (
    <StackPage
      title={id ? 'Written entry' : 'Add to diary'}
      action={
        id && (
          <IconButton
            label="Delete entry"
            icon="trash-can"
            color="over"
            onPress={() => askToDelete(id)}
          />
        )
      }
    >
      <Content>
        {saved && <SetAsideNotice incidents={[saved]} />}
        <Caption centered>
          {saved
            ? `${describeWriting(saved)} It has no audio or level.`
            : 'For noise that the phone did not record.'}
        </Caption>
        <Card title="What was it?">
          <ChipChoice
            label="Noise type"
            options={NOISE_TYPE_OPTIONS}
            chosen={[noiseType.value]}
            onPress={noiseType.onChange}
          />
          {errors.noiseType && (
            <Caption role="alert" color="over">
              {errors.noiseType.message}
            </Caption>
          )}
        </Card>
        <WhenCard
          period={period.value}
          error={errors.period?.message}
          isNew={!id}
          onChange={period.onChange}
        />
        <Card title="How did it affect you?">
          <AccountFields
            holders={[{ id: 'entry', ...account.value }]}
            onChange={(_, change) => account.onChange(changedAccount(account.value, change))}
          />
          <NoteField value={note.value} onChangeText={note.onChange} />
        </Card>
      </Content>
      <Footer>
        {/* The field at fault may have scrolled out of sight. */}
        {(errors.noiseType ?? errors.period) && (
          <Caption centered color="over">
            Not saved yet. {errors.noiseType ? 'Choose what' : 'Check when'} it was.
          </Caption>
        )}
        <Button label="Save" icon="check" onPress={save} />
      </Footer>
      {dialog}
      {discardDialog}
    </StackPage>
  );
}
