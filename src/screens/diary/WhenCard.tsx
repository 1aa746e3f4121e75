import { useState } from 'react';
import { describeLength } from '../../components/incidents';
import { Caption, Card, Row } from '../../components/ui';
import {
  dayMeantBy,
  type EntryTimes,
  justNow,
  periodAt,
  timesOf,
} from '../../domain/diary/writtenEntry';
import { durationOf } from '../../domain/time/periods';
import { dayOf, MINUTE_MS, shiftDay } from '../../domain/time/timestamps';
import { useRuntime, useToday } from '../../hooks';
import type { Period } from '../../types';
import { ChipField } from '../forms/ChipField';
import { WheelField } from '../forms/WheelField';

const LENGTHS = [1, 5, 15, 30, 60].map(minutes => ({
  value: minutes,
  label: describeLength(minutes * MINUTE_MS),
}));

interface Props {
  period: Required<Period>;
  error?: string;
  /** An entry that is already in the diary moves to another day only by its date. */
  isNew: boolean;
  onChange(period: Required<Period>): void;
}

export function WhenCard({ period, error, isNew, onChange }: Props) {
  const { clock } = useRuntime().device;
  const today = useToday();
  const [justNowMinutes, setJustNowMinutes] = useState<number | null>(null);
  const [isDayChosen, setDayChosen] = useState(!isNew);
  const times = timesOf(period);
  const began = { [today]: 'Began today', [shiftDay(today, -1)]: 'Began yesterday' }[times.day];
  const nextDay = dayOf(period.endedAt) === times.day ? '' : ', ending on the next day';

  function chooseJustNow(minutes: number) {
    setJustNowMinutes(minutes);
    setDayChosen(false);
    onChange(justNow(clock, minutes));
  }

  const wheelFor = (part: keyof EntryTimes) => ({
    value: times[part],
    onChange(value: string) {
      if (value !== times[part]) {
        setJustNowMinutes(null);
        setDayChosen(isDayChosen || part === 'day');
        const day = part === 'start' && !isDayChosen ? dayMeantBy(clock, value) : times.day;
        onChange(periodAt(clock, { ...times, day, [part]: value }));
      }
    },
  });

  return (
    <Card title="When was it?">
      {isNew && (
        <ChipField
          label="Just now, for about"
          options={LENGTHS}
          value={justNowMinutes}
          onChange={chooseJustNow}
        />
      )}
      <Row>
        <WheelField
          mode="date"
          label={began ?? 'Began on'}
          title="Date"
          maximum={today}
          {...wheelFor('day')}
        />
      </Row>
      <Row>
        <WheelField mode="time" label="From" title="Start" {...wheelFor('start')} />
        <WheelField mode="time" label="To" title="End" {...wheelFor('end')} />
      </Row>
      {error ? (
        <Caption role="alert" color="over">
          {error}
        </Caption>
      ) : (
        durationOf(period) > 0 && (
          <Caption>{`That is ${describeLength(durationOf(period))}${nextDay}.`}</Caption>
        )
      )}
    </Card>
  );
}
