import { useState } from 'react';
import { MAX_WITNESS_LENGTH } from '../../domain/diary/account';
import { groupedBy } from '../../domain/lists/grouping';
import { idsOf } from '../../domain/lists/ids';
import { LimitedTextField } from '../forms/LimitedTextField';
import type { AccountProps } from './accountProps';

/** Usually one field. Parts with different witnesses each keep their own. */
export function WitnessFields({ holders, onChange }: AccountProps) {
  // A part stays apart while it is typed in, though its text may pass through another part's.
  const [editedIds, setEditedIds] = useState(new Set<string>());
  const parts = [
    ...groupedBy(holders, ({ id, witness }) => `${editedIds.has(id)} ${witness}`).values(),
  ];

  function write(ids: string[], witness: string) {
    setEditedIds(new Set(ids));
    onChange(ids, { witness });
  }

  return parts.map((part, index) => (
    <LimitedTextField
      key={part[0].id}
      label={parts.length === 1 ? 'Who else heard it?' : `Who else heard part ${index + 1}?`}
      hint={parts.length > 1 ? `${part.length} of the ${holders.length} incidents` : undefined}
      placeholder="A name, if anyone did"
      autoCapitalize="words"
      maxLength={MAX_WITNESS_LENGTH}
      value={part[0].witness}
      onChangeText={witness => write(idsOf(part), witness)}
    />
  ));
}
