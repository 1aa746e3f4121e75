import { format } from 'date-fns/format';
import { subMonths } from 'date-fns/subMonths';
import { useMemo } from 'react';
import { SelectField } from '../../components/ui';
import { wallDateOf } from '../../domain/time/timestamps';
import { useToday } from '../../hooks';
import type { Day } from '../../types';

const OFFERED_MONTHS = 10 * 12;

const firstDayOf = (date: Date): Day => format(date, 'yyyy-MM-01');

const monthsUpTo = (today: Day) =>
  Array.from({ length: OFFERED_MONTHS }, (_, back) => {
    const month = subMonths(wallDateOf(today), back);
    return { value: firstDayOf(month), label: format(month, 'MMMM yyyy') };
  });

/** A month is as closely as anyone remembers it. */
export function NoiseSinceField({
  value,
  onChange,
}: {
  value: Day | null;
  onChange(day: Day | null): void;
}) {
  const today = useToday();
  const options = useMemo(
    () => [{ value: null, label: 'Not given' }, ...monthsUpTo(today)],
    [today],
  );
  return (
    <SelectField
      label="Since when has it gone on?"
      options={options}
      value={value && firstDayOf(wallDateOf(value))}
      onChange={onChange}
    />
  );
}
