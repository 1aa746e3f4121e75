import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Button, Card, Progress, showToast, TextField } from '../../components/ui';
import { referenceSchema } from '../../domain/metering/reference';
import { OFFSET_LIMITS } from '../../domain/settings/defaults';
import { formatDb, formatOffset } from '../../domain/text/format';
import { parseLevel } from '../../domain/text/typedText';
import { useRuntime, useSettings, useStore } from '../../hooks';
import {
  compareWithReference,
  type Comparison,
  REFERENCE_MS,
} from '../../services/meter/calibration';
import { useMeterRules } from '../meter/useMeterRules';

export function ReferenceCard({ onOffset }: { onOffset(db: number): Promise<boolean> }) {
  const runtime = useRuntime();
  const isListening = useStore('live', live => live.read !== null);
  const { weighting } = useSettings();
  const isOtherWeighting = useMeterRules().weighting !== weighting;
  const [heardMs, setHeardMs] = useState<number | null>(null);
  const cancel = useRef<() => void>(undefined);
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { reference: '' },
    resolver: zodResolver(referenceSchema),
  });
  const { field, fieldState } = useController({ control, name: 'reference' });

  useEffect(() => () => cancel.current?.(), []);

  async function onDone(result: Comparison | null) {
    setHeardMs(null);
    const refuse = (message: string) => setError('reference', { message });
    if (!result) {
      refuse('The microphone stopped before the five seconds were up. Try again.');
    } else if (!result.isAllowed) {
      refuse(
        `The phone read ${formatDb(result.rawDb)}, so this needs ${formatOffset(result.offsetDb)}, and the limit is ±${OFFSET_LIMITS.max} dB. Check the number, and that nothing covers the microphone.`,
      );
    } else if (await onOffset(result.offsetDb)) {
      showToast(
        'done',
        `Offset set to ${formatOffset(result.offsetDb)}`,
        `The phone’s raw reading was ${formatDb(result.rawDb)}.`,
      );
    }
  }

  const measure = handleSubmit(({ reference }) => {
    Keyboard.dismiss();
    cancel.current?.();
    setHeardMs(0);
    cancel.current = compareWithReference(runtime, parseLevel(reference), {
      onProgress: setHeardMs,
      onDone,
    });
  });

  return (
    <Card title="Match a trusted meter">
      <TextField
        label="Level on the trusted meter"
        hint={
          isOtherWeighting
            ? 'Stop monitoring first: the running session uses the other weighting.'
            : 'Earwitness listens for five seconds and sets the offset.'
        }
        inputMode="decimal"
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
      />
      {heardMs !== null && (
        <Progress
          label={`Keep the sound steady: ${Math.ceil((REFERENCE_MS - heardMs) / 1000)} s left`}
          fraction={heardMs / REFERENCE_MS}
        />
      )}
      <Button
        label="Measure for 5 s"
        icon="stopwatch"
        disabled={!isListening || isOtherWeighting}
        busy={heardMs !== null}
        onPress={measure}
      />
    </Card>
  );
}
