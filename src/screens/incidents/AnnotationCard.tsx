import { describeType, NOISE_TYPE_OPTIONS } from '../../components/incidents';
import { attempt, Card, SelectField } from '../../components/ui';
import { useRuntime } from '../../hooks';
import type { Incident } from '../../types';
import { NoteField } from '../diary/NoteField';

export function AnnotationCard({ incident }: { incident: Incident }) {
  const { incidents } = useRuntime();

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
      <NoteField
        value={incident.note}
        onChangeText={note =>
          attempt('Could not save the note', () => incidents.setNote(incident.id, note))
        }
      />
    </Card>
  );
}
