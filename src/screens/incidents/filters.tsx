import { useState } from 'react';
import { Chip, OptionSheet } from '../../components/ui';
import type { CountedSession } from '../../database/sessions';
import { countOf, formatDayAndClock } from '../../domain/text/format';
import { type RangeChoice, RECENT_DAYS } from '../../domain/time/ranges';
import { lastDays } from '../../domain/time/timestamps';
import { usePagedQuery, useRuntime, useToday } from '../../hooks';
import type { Session } from '../../types';
import { dateOptions } from '../forms/dateOptions';

export function DateFilter({
  value,
  onChange,
}: {
  value: RangeChoice;
  onChange(value: RangeChoice): void;
}) {
  const [open, setOpen] = useState(false);
  const today = useToday();
  const options = dateOptions(typeof value === 'object' ? value : lastDays(today, RECENT_DAYS[0]));
  const chosen = options.find(option => option.value === value) ?? options[0];

  return (
    <>
      <Chip
        label={chosen.label}
        icon="calendar"
        chosen={value !== 'all'}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title="Filter by date"
          options={options}
          value={value}
          onChoose={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

interface SessionFilterProps {
  session: Session | undefined;
  onChange(sessionId: string | undefined): void;
}

const optionOf = (session: CountedSession | undefined) =>
  session && {
    value: session.id,
    label: formatDayAndClock(session.startedAt),
    detail: countOf(session.incidentCount, 'incident'),
  };

function SessionSheet({ session, onChange, onClose }: SessionFilterProps & { onClose(): void }) {
  const sessions = usePagedQuery(useRuntime().database.sessions);
  const options = {
    length: sessions.length + 1,
    at: (index: number) =>
      index === 0 ? { value: undefined, label: 'All sessions' } : optionOf(sessions.at(index - 1)),
  };
  return (
    <OptionSheet
      title="Filter by session"
      options={options}
      value={session?.id}
      onChoose={onChange}
      onClose={onClose}
    />
  );
}

export function SessionFilter({ session, onChange }: SessionFilterProps) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip
        label={session ? formatDayAndClock(session.startedAt) : 'All sessions'}
        icon="microphone"
        chosen={!!session}
        onPress={() => setOpen(true)}
      />
      {open && (
        <SessionSheet session={session} onChange={onChange} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
