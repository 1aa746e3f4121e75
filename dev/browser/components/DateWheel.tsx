import { format, parse } from 'date-fns';
import { useState } from 'react';
import type { DateWheelProps } from '../../../src/types';

const FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function DateWheel({ mode, label, value, maximum, colorScheme, onChange }: DateWheelProps) {
  // Typing passes through values that a wheel could not show, such as the year 0020.
  const [typed, setTyped] = useState<string | null>(null);
  const limits = mode === 'date' && {
    min: '1970-01-01',
    max: maximum ? format(maximum, FORMATS.date) : '9999-12-31',
  };

  return (
    <input
      {...limits}
      className="date-wheel"
      style={{ colorScheme }}
      type={mode}
      aria-label={label}
      required
      value={typed ?? format(value, FORMATS[mode])}
      onBlur={() => setTyped(null)}
      onChange={({ target }) => {
        setTyped(target.value);
        if (target.validity.valid) {
          onChange(parse(target.value, FORMATS[mode], value));
        }
      }}
    />
  );
}
