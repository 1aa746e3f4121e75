import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Button, Card, Progress, showToast, TextField } from '../../components/ui';
import { compareWithReference, parseLevel, referenceSchema } from '../../domain/metering/reference';
import { formatDb, formatOffset } from '../../domain/text/format';
import { useSettings, useStore } from '../../hooks';
import type { LiveRead } from '../../store/live';
import type { Listening } from '../meter/useListening';
import { useMeterRules } from '../meter/useMeterRules';

const CUT_SHORT = { refusal: 'The microphone stopped before the five seconds were up. Try again.' };

interface Props {
  listening: Listening;
  onOffset(db: number): Promise<boolean>;
}

export function ReferenceCard({ listening: { start, progress }, onOffset }: Props) {
  const isListening = useStore('live', live => live.read !== null);
  const { weighting } = useSettings();
  const isOtherWeighting = useMeterRules().weighting !== weighting;
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { reference: '' },
    resolver: zodResolver(referenceSchema),
  });
  const { field, fieldState } = useController({ control, name: 'reference' });

  async function compare(referenceDb: number, reads: LiveRead[] | null) {
    const result = reads ? compareWithReference(referenceDb, reads) : CUT_SHORT;
    if ('refusal' in result) {
      setError('reference', { message: result.refusal });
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
    start(reads => compare(parseLevel(reference), reads));
  });

  return (
    <Card title="Match a trusted meter">
      <TextField
        label="Level on the trusted meter"
        hint="Earwitness listens for five seconds and sets the offset."
        inputMode="decimal"
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
      />
      {progress && (
        <Progress
          label={`Keep the sound steady: ${progress.secondsLeft} s left`}
          fraction={progress.fraction}
        />
      )}
      <Button
        label="Measure for 5 s"
        icon="stopwatch"
        whyDisabled={
          isOtherWeighting
            ? 'Stop monitoring first: the running session uses the other weighting.'
            : !isListening && 'This needs the microphone.'
        }
        busy={!!progress}
        onPress={measure}
      />
    </Card>
  );
}
