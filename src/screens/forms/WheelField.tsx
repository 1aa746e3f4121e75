import { format } from 'date-fns/format';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Field, Fill, Sheet, Touchable, ValuePill } from '../../components/ui';
import { formatDate } from '../../domain/text/format';
import { wallDateOf, wallTimeOf } from '../../domain/time/timestamps';
import { useDateWheel } from '../../hooks';
import { SPACE, useScheme } from '../../theme';

const MODES = {
  date: {
    pattern: 'yyyy-MM-dd',
    toDate: wallDateOf,
    show: formatDate,
  },
  time: {
    pattern: 'HH:mm',
    toDate: wallTimeOf,
    show: String,
  },
};

interface Props {
  mode: keyof typeof MODES;
  label: string;
  /** A fuller name, for the sheet and for screen readers. */
  title: string;
  value: string;
  maximum?: string;
  onChange(value: string): void;
}

/** A day or a time of day, picked on the wheel in a sheet. */
export function WheelField({ mode, label, title, value, maximum, onChange }: Props) {
  const DateWheel = useDateWheel();
  const colorScheme = useScheme();
  const { pattern, toDate, show } = MODES[mode];
  const [turnedTo, setTurnedTo] = useState<Date | null>(null);

  function confirm(date: Date) {
    setTurnedTo(null);
    onChange(format(date, pattern));
  }

  return (
    <Fill>
      <Field label={label}>
        <Touchable
          aria-label={`${title}: ${show(value)}`}
          onPress={() => setTurnedTo(toDate(value))}
        >
          <ValuePill text={show(value)} />
        </Touchable>
      </Field>
      {turnedTo && (
        <Sheet
          title={title}
          onClose={() => setTurnedTo(null)}
          footer={<Button label="Done" onPress={() => confirm(turnedTo)} />}
        >
          <View style={styles.wheel}>
            <DateWheel
              mode={mode}
              label={title}
              value={turnedTo}
              maximum={maximum ? toDate(maximum) : undefined}
              colorScheme={colorScheme}
              onChange={setTurnedTo}
            />
          </View>
        </Sheet>
      )}
    </Fill>
  );
}

const styles = StyleSheet.create({ wheel: { alignItems: 'center', padding: SPACE.md } });
