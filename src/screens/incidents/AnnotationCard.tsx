import { useState } from 'react';
import { describeType, NOISE_TYPE_OPTIONS } from '../../components/incidents';
import { attempt, Card, SelectField } from '../../components/ui';
import { idsOf } from '../../domain/lists/ids';
import { useRuntime } from '../../hooks';
import type { Incident } from '../../types';
import { NoteField } from '../diary/NoteField';

/** The type and the note of an incident, or of a disturbance's incidents. */
export function AnnotationCard({ incidents }: { incidents: Incident[] }) {
  const { setType, setNote } = useRuntime().incidents;
  const [{ noiseType }] = incidents;
  // A note belongs to one incident. The field stays with that one when it is emptied.
  const [notedId] = useState(incidents.find(({ note }) => note)?.id ?? incidents[0].id);
  const noted = incidents.find(({ id }) => id === notedId) ?? incidents[0];

  return (
    <Card title="What was it?">
      <SelectField
        label="Noise type"
        options={[
          ...(noiseType ? [] : [{ value: null, label: describeType(null) }]),
          ...NOISE_TYPE_OPTIONS,
        ]}
        value={noiseType}
        onChange={type =>
          type && attempt('Could not save the type', () => setType(idsOf(incidents), type))
        }
      />
      <NoteField
        value={noted.note}
        onChangeText={note => attempt('Could not save the note', () => setNote(noted.id, note))}
      />
    </Card>
  );
}
