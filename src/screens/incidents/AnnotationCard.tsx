import { useState } from 'react';
import { describeType, NOISE_TYPE_OPTIONS } from '../../components/incidents';
import { attempt, Card, SelectField, TextField } from '../../components/ui';
import { fitNote, MAX_NOTE_LENGTH, noteLength } from '../../domain/text/typedText';
import { useRuntime } from '../../hooks';
import type { Incident } from '../../types';

export function AnnotationCard({ incident }: { incident: Incident }) {
  const { incidents } = useRuntime();
  const [note, setNote] = useState(incident.note);

  /** Every keystroke is saved, so there is nothing to lose by leaving. */
  function write(typed: string) {
    const fitted = fitNote(typed, note);
    setNote(fitted);
    attempt('Could not save the note', () => incidents.setNote(incident.id, fitted));
  }

  return (
    <Card title="What was it?">
      <SelectField
        label="Noise type"
        options={[
          ...(incident.noiseType ? [] : [{ value: null, label: describeType(null) }]),
          ...NOISE_TYPE_OPTIONS,
        ]}
        value={incident.noiseType}
        onChange={type =>
          type && attempt('Could not save the type', () => incidents.setType([incident.id], type))
        }
      />
      <TextField
        multiline
        label="Note"
        hint="What did you hear, how did it affect you, and who else heard it?"
        counter={`${noteLength(note)} / ${MAX_NOTE_LENGTH}`}
        value={note}
        onChangeText={write}
      />
    </Card>
  );
}
